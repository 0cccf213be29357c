import { type CatalogueItem, itemsOf } from '../item';

export const GLASS_AND_METAL: readonly CatalogueItem[] = [
  ...itemsOf('glass', 'deposit_container', {
    glass_bottle:
      'Glass bottle, glass, clear glass bottle, green glass bottle, brown glass bottle, glass water bottle',
    beer_bottle: 'Beer bottle, cider bottle, lager bottle, glass beer bottle',
    glass_soda_bottle:
      'Glass soft drink bottle, glass soda bottle, glass Coke bottle, glass juice bottle',
    glass_milk_bottle: 'Glass milk bottle',
  }),
  ...itemsOf('glass', null, {
    wine_bottle: 'Wine bottle, glass wine bottle',
    champagne_bottle:
      'Champagne bottle, prosecco bottle, sparkling wine bottle',
    spirits_bottle:
      'Spirits bottle, liquor bottle, whisky bottle, whiskey bottle, vodka bottle, gin bottle, rum bottle',
    olive_oil_bottle:
      'Glass olive oil bottle, olive oil bottle, vinegar bottle',
    sauce_bottle:
      'Glass sauce bottle, soy sauce bottle, hot sauce bottle, glass ketchup bottle',
  }),
  ...itemsOf('glass', 'jar', {
    jam_jar: 'Jam jar, glass jar, jar, jelly jar, marmalade jar, Mason jar',
    pickle_jar: 'Pickle jar, gherkin jar, olive jar',
    sauce_jar: 'Pasta sauce jar, pesto jar, mayonnaise jar, salsa jar',
    honey_jar: 'Honey jar, Nutella jar, peanut butter jar',
    baby_food_jar: 'Baby food jar',
    coffee_jar: 'Coffee jar, spice jar',
  }),
  ...itemsOf('glass', 'perfume_bottle', {
    perfume_bottle:
      'Empty perfume bottle, aftershave bottle, cologne bottle, glass cosmetic jar',
  }),
  ...itemsOf('glass', 'broken_bottle', {
    broken_bottle:
      'Broken bottle, broken glass, broken jar, smashed bottle, glass shards',
  }),
  ...itemsOf('general', 'drinking_glass', {
    drinking_glass:
      'Drinking glass, glasses, drinking glasses, tumbler, pint glass, water glass, glass cup, beer glass, glassware',
    wine_glass: 'Wine glass, wine glasses, champagne flute, crystal glass',
    vase: 'Glass vase, glass ornament, candle holder',
  }),
  ...itemsOf('general', 'ceramic', {
    mug: 'Ceramic mug, coffee mug, teacup, ceramics, pottery',
    plate:
      'Ceramic plate, dinner plate, bowl, crockery, china, porcelain, dishes',
    teapot: 'Teapot, terracotta pot, clay pot',
  }),
  ...itemsOf('general', 'heatproof_glass', {
    oven_dish:
      'Heatproof glass dish, Pyrex, oven dish, glass baking dish, casserole dish, measuring jug',
  }),
  ...itemsOf('general', 'flat_glass', {
    mirror: 'Mirror, broken mirror',
    window_glass: 'Window glass, window pane, picture frame glass',
  }),
  ...itemsOf('general', 'filament_bulb', {
    filament_bulb: 'Filament bulb, incandescent bulb, incandescent light bulb',
    halogen_bulb: 'Halogen bulb, halogen lamp',
  }),
  ...itemsOf('metal_can', 'deposit_container', {
    drink_can:
      'Drinks can, can, metal, aluminium, aluminium can, aluminum can, beverage can, crushed can, metal can',
    soda_can:
      'Fizzy drink can, soda can, pop can, cola can, Coke can, Pepsi can, Sprite can, Fanta can, soft drink can',
    beer_can: 'Beer can, lager can, cider can',
    energy_drink_can: 'Energy drink can, Red Bull can, Monster can',
  }),
  ...itemsOf('metal_can', null, {
    food_tin:
      'Food tin, steel, tin can, tin, food can, steel can, baked beans tin, can of beans, tomato tin, tomato can, canned food',
    soup_tin: 'Soup tin, soup can',
    tuna_tin: 'Tuna tin, tuna can, sardine tin, fish tin',
    pet_food_tin: 'Pet food tin, cat food can, dog food can',
    biscuit_tin: 'Biscuit tin, cookie tin, sweet tin, tea tin',
    coffee_tin: 'Coffee tin, coffee can, baby formula tin',
  }),
  ...itemsOf('metal_can', 'metal_lid', {
    jar_lid: 'Metal jar lid, jam jar lid, metal lid, tin lid',
    crown_cap:
      'Metal bottle cap, beer cap, beer bottle cap, crown cap, ring pull, pull tab',
  }),
  ...itemsOf('metal_can', 'foil', {
    foil: 'Clean kitchen foil, aluminium foil, aluminum foil, tin foil, tinfoil, foil',
    foil_tray:
      'Clean foil tray, aluminium tray, aluminum pan, pie tin, foil container',
  }),
  ...itemsOf('metal_can', 'empty_aerosol', {
    empty_aerosol:
      'Empty aerosol, aerosol can, aerosol, spray can, air freshener can',
    deodorant_can:
      'Empty deodorant spray, deodorant can, hairspray can, shaving foam can, whipped cream can',
  }),
  ...itemsOf('general', 'scrap_metal', {
    frying_pan: 'Frying pan, skillet, saucepan, cooking pot, baking tray',
    metal_cutlery: 'Metal cutlery, fork, spoon, kitchen knife, silverware',
    flask: 'Metal water bottle, steel bottle, flask, Thermos',
    hardware: 'Nails and screws, bolts, keys, scrap metal, wire hanger',
    hand_tool: 'Hand tool, hammer, screwdriver, spanner, wrench, scissors',
  }),
];
