import { type CatalogueItem, itemsOf } from '../item';

export const FOOD_AND_GARDEN: readonly CatalogueItem[] = [
  ...itemsOf('organic', null, {
    food_waste:
      'Food waste, food, organic, organic waste, compost, biowaste, fruit, peel',
    banana_peel: 'Banana peel, banana skin, banana',
    apple_core: 'Apple core, apple, apple peel',
    orange_peel: 'Orange peel, orange, tangerine, citrus peel',
    lemon: 'Squeezed lemon, lime',
    melon_rind: 'Melon rind, watermelon, pineapple skin',
    spoiled_fruit: 'Spoiled fruit, rotten fruit, pear, peach, mango, grapes',
    berries:
      'Mouldy berries, moldy berries, strawberry, strawberries, cherries',
    avocado: 'Avocado skin, avocado pit, avocado stone',
    potato_peel: 'Potato peelings, potato skin, potato',
    vegetable_scraps:
      'Vegetable scraps, veg peelings, vegetables, broccoli stalk, cucumber, courgette, zucchini, aubergine, eggplant, pepper, pumpkin',
    carrot: 'Carrot tops, carrot, carrot peel',
    onion_skin: 'Onion skin, onion, garlic',
    tomato: 'Soft tomato, tomatoes',
    salad_leaves: 'Wilted salad, lettuce, cabbage, spinach, herbs',
    corn_cob: 'Corn cob, sweetcorn, corn husk',
    mushroom: 'Mushroom',
    bread: 'Stale bread, bread crust, toast, mouldy bread, sandwich',
    cake: 'Leftover cake, pastry, croissant, muffin, cookie, biscuit',
    rice: 'Leftover rice, pasta, noodles, spaghetti',
    leftovers:
      'Plate scrapings, leftovers, leftover food, food scraps, kitchen scraps, pizza crust, pizza slice, French fries',
    coffee_grounds: 'Coffee grounds, ground coffee, coffee filter',
    eggshell: 'Eggshells, egg shell, egg',
    tea_leaves: 'Loose tea leaves',
    nut_shells: 'Nut shells, peanut shells, nuts',
  }),
  ...itemsOf('organic', 'meat', {
    bones: 'Meat and bones, chicken bones, bones',
    meat_scraps: 'Meat scraps, meat, chicken, steak, sausage, bacon',
    fish_scraps: 'Fish scraps, fish bones, fish, prawn shells, shrimp shells',
    cheese: 'Cheese rind, cheese, dairy',
  }),
  ...itemsOf('organic', 'tea_bag', { tea_bag: 'Tea bag, teabag' }),
  ...itemsOf('organic', 'garden_waste', {
    leaves: 'Fallen leaves, leaf, garden waste, yard waste',
    grass: 'Grass cuttings, grass clippings, weeds',
    flowers: 'Cut flowers, dead flowers, bouquet, houseplant',
    twigs: 'Twigs, branches, hedge trimmings, Christmas tree',
  }),
  ...itemsOf('general', 'cooking_oil', {
    cooking_oil: 'Used cooking oil, frying oil, cooking fat, grease',
  }),
];
