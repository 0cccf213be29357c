import { type CatalogueItem, itemsOf } from '../item';

export const PLASTICS: readonly CatalogueItem[] = [
  ...itemsOf('plastic_pet', 'deposit_container', {
    plastic_bottle:
      'Plastic bottle, PET, PET plastic, PETE, PET bottle, plastic drinks bottle, clear plastic bottle, crushed plastic bottle',
    water_bottle:
      'Plastic water bottle, water bottle, mineral water bottle, bottled water, Evian bottle',
    soda_bottle:
      'Fizzy drink bottle, soda bottle, pop bottle, cola bottle, Coke bottle, Pepsi bottle, Sprite bottle, Fanta bottle, soft drink bottle, lemonade bottle, plastic soda bottle',
    juice_bottle:
      'Plastic juice bottle, juice bottle, smoothie bottle, squash bottle, iced tea bottle',
    sports_drink_bottle:
      'Sports drink bottle, Gatorade bottle, Lucozade bottle',
  }),
  ...itemsOf('plastic_pet', null, {
    cooking_oil_bottle:
      'Plastic cooking oil bottle, vegetable oil bottle, sunflower oil bottle',
    ketchup_bottle:
      'Squeezy ketchup bottle, ketchup bottle, catsup bottle, plastic sauce bottle, mayonnaise bottle, honey bottle, mustard bottle',
    mouthwash_bottle: 'Mouthwash bottle',
    dish_soap_bottle:
      'Washing-up liquid bottle, dish soap bottle, dishwashing liquid bottle',
    hand_soap_bottle:
      'Hand soap bottle, soap dispenser, hand wash bottle, hand sanitiser bottle, hand sanitizer bottle',
  }),
  ...itemsOf('plastic_pet', 'pet_tray', {
    plastic_jar: 'Clear plastic jar, plastic peanut butter jar, plastic jar',
    fruit_punnet:
      'Clear fruit punnet, berry box, strawberry punnet, clamshell, clear plastic tray, salad box, plastic egg carton',
  }),
  ...itemsOf('plastic_hdpe', 'milk_jug', {
    milk_jug:
      'Plastic milk jug, milk jug, milk bottle, plastic milk bottle, gallon jug, HDPE, HDPE plastic, HDPE bottle',
    detergent_bottle:
      'Laundry detergent bottle, detergent bottle, washing liquid bottle, detergent jug',
  }),
  ...itemsOf('plastic_hdpe', null, {
    shampoo_bottle: 'Shampoo bottle, conditioner bottle',
    shower_gel_bottle:
      'Shower gel bottle, body wash bottle, bubble bath bottle',
    bleach_bottle: 'Empty bleach bottle, toilet cleaner bottle',
    spray_cleaner_bottle:
      'Cleaning spray bottle, spray bottle, trigger bottle, cleaner bottle',
    softener_bottle: 'Fabric softener bottle, fabric conditioner bottle',
    lotion_bottle:
      'Lotion bottle, moisturiser bottle, moisturizer bottle, sunscreen bottle, sun cream bottle',
    vitamin_bottle:
      'Empty vitamin bottle, pill bottle, supplement bottle, protein powder tub',
    water_jug: 'Large plastic jug, jerrycan, screenwash bottle, vinegar jug',
  }),
  ...itemsOf('plastic_hdpe', 'bottle_cap', {
    plastic_cap:
      'Plastic bottle cap, bottle top, bottle cap, plastic lid, milk bottle top',
  }),
  ...itemsOf('general', 'plastic_film', {
    plastic_bag:
      'Plastic bag, carrier bag, grocery bag, shopping bag, polythene bag',
    plastic_film:
      'Plastic film, cling film, clingfilm, plastic wrap, Saran wrap, shrink wrap, cellophane, soft plastic, plastic packaging',
    bread_bag: 'Bread bag, frozen food bag, salad bag, pasta bag',
    bubble_wrap: 'Bubble wrap, air pillow, plastic mailer',
    freezer_bag: 'Freezer bag, sandwich bag, Ziploc bag, zip bag',
  }),
  ...itemsOf('general', 'crisp_packet', {
    crisp_packet:
      'Crisp packet, chip bag, potato chips bag, snack bag, crisps, Doritos bag',
    sweet_wrapper:
      'Sweet wrapper, candy wrapper, chocolate wrapper, snack bar wrapper, biscuit wrapper, food wrapper, wrapper',
    food_pouch:
      'Food pouch, pet food pouch, baby food pouch, juice pouch, coffee bag, sauce sachet',
  }),
  ...itemsOf('general', 'foam_packaging', {
    foam_tray:
      'Polystyrene foam tray, Styrofoam tray, meat tray, foam takeaway box, foam takeout container',
    foam_cup: 'Polystyrene cup, Styrofoam cup, foam cup',
    foam_packing:
      'Polystyrene packing, Styrofoam, polystyrene, packing peanuts, packing foam, EPS',
  }),
  ...itemsOf('general', 'plastic_pot', {
    yoghurt_pot:
      'Yoghurt pot, yogurt cup, yogurt container, yoghurt tub, yogurt pot, dessert pot, cream pot',
    margarine_tub: 'Margarine tub, butter tub, plastic tub, hummus tub',
    ice_cream_tub: 'Ice cream tub, ice cream container',
    takeaway_tub:
      'Plastic takeaway tub, takeout container, plastic food container, takeaway container, deli container',
    plastic_cup:
      'Disposable plastic cup, plastic cup, Solo cup, iced coffee cup, coffee cup lid',
  }),
  ...itemsOf('general', 'black_tray', {
    black_tray:
      'Black plastic tray, ready meal tray, microwave meal tray, TV dinner tray',
  }),
  ...itemsOf('general', 'compostable_plastic', {
    compostable_plastic:
      'Compostable plastic, biodegradable plastic, bioplastic, PLA cup, compostable bag, compostable cup',
  }),
  ...itemsOf('general', 'squeezy_tube', {
    toothpaste_tube: 'Toothpaste tube',
    cosmetic_tube:
      'Cosmetic tube, hand cream tube, lipstick, mascara, deodorant stick, roll-on deodorant, makeup',
  }),
  ...itemsOf('general', 'pill_blister', {
    pill_blister: 'Empty pill blister, blister pack, tablet strip, pill packet',
  }),
  ...itemsOf('general', 'coffee_capsule', {
    coffee_capsule: 'Coffee capsule, coffee pod, Nespresso pod, K-cup',
  }),
  ...itemsOf('general', 'hard_plastic', {
    plastic_toy:
      'Plastic toy, toy, Lego brick, doll, action figure, rubber duck',
    coat_hanger: 'Plastic coat hanger, clothes hanger',
    bucket: 'Plastic bucket, pail, washing-up bowl, laundry basket',
    plant_pot: 'Plastic plant pot, flower pot',
    lunch_box: 'Plastic lunch box, Tupperware, storage box',
    plastic_cutlery:
      'Plastic cutlery, plastic fork, plastic spoon, plastic knife, plastic utensils',
    straw: 'Plastic straw, drinking straw, stirrer',
    disc: 'CD or DVD, compact disc, Blu-ray, video tape, cassette',
  }),
];
