import {
  box,
  dot,
  draw,
  ink,
  line,
  type Picture,
  shadow,
  shape,
  shine,
  tilt,
} from './strokes';

const plasticBottle = (fill: string, label: string): Picture =>
  draw(
    shape(
      'M14 5h4c0 2.5 4 3 4 7v4l-.8 1 .8 1v10.5q0 2.5-2.5 2l-1.5-.8-2 1-2-1-1.5.8q-2.5.5-2.5-2V18l.8-1-.8-1v-4c0-4 4-4.5 4-7z',
      fill
    ),
    box([13.4, 1.5, 5.2, 3.6], label, 0.9),
    box([10, 18, 12, 6], label),
    dot([16, 21, 3, 1.5], ink.white),
    shadow('M10 13h12v.8H10zM10 26h12v.8H10z'),
    shine('M12.3 15v-3q.2-1.6 1.5-2.6')
  );

const glassBottle = (glass: string, label: string): Picture =>
  draw(
    shape(
      'M14.4 2h3.2l.4 8c2 1.2 3 2.6 3 5v14q0 2-2 2h-6q-2 0-2-2V15c0-2.4 1-3.8 3-5z',
      glass
    ),
    box([14, 1, 4, 3], ink.copper, 0.7),
    box([11, 18, 10, 8], ink.paper),
    dot([16, 22, 2.3], label),
    shine('M12.8 16q0-2.5 2-4M15.4 6v3')
  );

const squeezyBottle = (fill: string, cap: string): Picture =>
  draw(
    shape(
      'M12 7h8q3.5 3 3.5 9l-1 12.5q-.2 2-2.5 2h-8q-2.3 0-2.5-2L8.5 16q0-6 3.5-9z',
      fill
    ),
    box([12.5, 2.5, 7, 4.6], cap, 1),
    dot([16, 19, 4.6, 6], ink.white),
    shape('M16 15q3 4 2 6a2.2 2.2 0 0 1-4 0q-1-2 2-6z', cap),
    shine('M10.6 14q.4-3 2-4.5')
  );

const jug = (fill: string, cap: string): Picture =>
  draw(
    `<path fill-rule="evenodd" fill="${fill}" d="M11 5h6l1 2q7 1 7 7v14q0 2.5-2.5 2.5h-13Q7 30.5 7 28V13q0-3 4-6zm8 5.5v6q0 1 1 1h1.5q1 0 1-1V14q0-3.5-3.5-3.5z"/>`,
    box([10.5, 2, 7, 3.3], cap, 0.9),
    box([9, 20, 14, 7.5], cap, 1.2),
    line('M12 23.8q2-2 4 0t4 0', ink.white, 1.2),
    shadow('M7 14h1.5v16Q7 29.5 7 28z')
  );

const jar = (contents: string, lid: string): Picture =>
  draw(
    shape(
      'M10 8h12q3 2 3 5v13q0 3.5-3.5 3.5h-11Q7 29.5 7 26V13q0-3 3-5z',
      ink.mint,
      0.8
    ),
    box([8.3, 13, 15.4, 15.2], contents, 2.4),
    box([8.5, 3.5, 15, 4.8], lid, 1.3),
    shadow('M8.5 7h15v1.3h-15z'),
    box([11.5, 17, 9, 7], ink.paper, 1.5),
    dot([16, 20.5, 1.9], contents),
    shine('M9.7 13v11')
  );

const drinkCan = (fill: string, stripe: string): Picture =>
  draw(
    shape('M11 3h10l2 3.5v20L21 29.5H11l-2-3v-20z', ink.steel),
    box([9, 6.5, 14, 20], fill),
    shape('M9 20q4-8 8-5t6-4v4q-2 7-6.5 4T9 23z', stripe),
    box([10.4, 2.4, 11.2, 1.4], ink.grey, 0.7),
    box([14.5, 1.2, 4, 1.3], ink.steel, 0.6),
    shine('M11.3 8.5v6')
  );

const tin = (label: string, height: number): Picture => {
  const top = 17 - height / 2;
  return draw(
    dot([16, top + height, 10, 3], ink.grey),
    box([6, top, 20, height], ink.steel),
    shape(`M6 ${top + 2}q10 5 20 0v${height - 3}q-10 5-20 0z`, label),
    dot([16, top, 10, 3], ink.steel),
    dot([16, top, 8, 2], ink.grey),
    dot([16, 19.6, 4, height / 5], ink.paper)
  );
};

const aerosol = (fill: string): string =>
  [
    shape('M10 10q0-4.5 5.5-4.5T21 10z', ink.steel),
    box([14, 2.5, 3, 3.4], ink.white, 0.6),
    box([10, 10, 11, 20], fill, 1),
    box([9.6, 28.6, 11.8, 1.7], ink.steel, 0.8),
    shine('M12 12.5v13'),
  ].join('');

const pot = (fill: string, lid: string, half: number): Picture =>
  draw(
    shape(
      `M${16 - half} 11h${half * 2}l-2.2 15q-.3 1.5-2 1.5H${20.2 - half}q-1.7 0-2-1.5z`,
      ink.white
    ),
    shape(`M${16.6 - half} 15h${half * 2 - 1.2}l-1.2 8H${17.8 - half}z`, fill),
    box([14.5 - half, 8.5, half * 2 + 3, 3], lid, 1.2),
    dot([16, 19, 2.4], ink.white)
  );

const cup = (fill: string, sleeve: string): Picture =>
  draw(
    shape('M8.5 8h15l-2.3 22H10.8z', fill),
    shape('M9 14h14l-1 9.5H10z', sleeve),
    box([7, 5.5, 18, 3], ink.steel, 1),
    box([9.5, 3, 13, 3], ink.white, 1)
  );

const tray = (fill: string, inside: string): string =>
  shape('M3 14h26l-3 9.5q-.5 1.5-2 1.5H8q-1.5 0-2-1.5z', fill) +
  shadow('M3 14h26l-1.2 4H4.2z') +
  box([1.5, 9, 29, 7], fill, 3.5) +
  box([4, 10.5, 24, 4], inside, 2);

const carton = (fill: string): Picture =>
  draw(
    shape('M9 11l3-6h10l3 6v19H9z', ink.white),
    box([12, 2.5, 10, 2.8], fill),
    shape('M9 16h11v14H9z', fill),
    shadow('M20 11l2-6 3 6v19h-5z'),
    shape(
      'M14.5 18.5q3.3 4.5 2.3 6.5a2.5 2.5 0 0 1-4.6 0q-1-2 2.3-6.5z',
      ink.white
    ),
    dot([15.5, 8.3, 1.7, 1.3], fill)
  );

const packet = (fill: string): Picture =>
  draw(
    shape('M6 3h20q-2 4-.5 13-1.5 9 .5 13H6q2-4 .5-13Q8 7 6 3z', fill),
    shape('M6 3h20l-.8 2.2H6.8zM6 29h20l-.8-2.2H6.8z', ink.steel),
    tilt(
      -25,
      dot([15, 18, 5.5, 3.6], ink.yellow),
      dot([18, 20.5, 4.5, 2.8], ink.card)
    ),
    line('M11.5 9.5h9', ink.white, 2.2)
  );

const tube = (fill: string): Picture =>
  draw(
    tilt(
      40,
      shape('M10.5 1.5h11L19.5 24l-2 2h-3l-2-2z', ink.white),
      shape('M11.1 8h9.8l-1 11h-7.8z', fill),
      box([10.5, 1.5, 11, 2], ink.steel),
      box([13.4, 26, 5.2, 4.5], fill, 0.8),
      line('M16 10q-2 2 0 3.5t0 3.5', ink.white, 1.3)
    )
  );

const cap = (fill: string): Picture =>
  draw(
    dot([16, 20, 12, 5], fill),
    box([4, 13, 24, 7], fill),
    shadow('M4 13h24v7a12 5 0 0 1-24 0z'),
    dot([16, 13, 12, 5], fill),
    shine('M7 19v2.5M11.5 20v3M16 20.5v3M20.5 20v3M25 19v2.5')
  );

export const CONTAINERS: Record<string, Picture> = {
  plastic_bottle: plasticBottle(ink.water, ink.green),
  water_bottle: plasticBottle(ink.water, ink.blue),
  soda_bottle: plasticBottle(ink.brown, ink.red),
  juice_bottle: plasticBottle(ink.orange, ink.green),
  sports_drink_bottle: plasticBottle(ink.lime, ink.orange),
  cooking_oil_bottle: plasticBottle(ink.yellow, ink.green),
  mouthwash_bottle: squeezyBottle(ink.mint, ink.blue),
  ketchup_bottle: squeezyBottle(ink.red, ink.green),
  dish_soap_bottle: squeezyBottle(ink.lime, ink.red),
  shampoo_bottle: squeezyBottle(ink.pink, ink.purple),
  shower_gel_bottle: squeezyBottle(ink.lilac, ink.blue),
  bleach_bottle: squeezyBottle(ink.yellow, ink.red),
  milk_jug: jug(ink.white, ink.blue),
  detergent_bottle: jug(ink.orange, ink.blue),
  softener_bottle: jug(ink.lilac, ink.purple),
  water_jug: jug(ink.water, ink.blue),
  motor_oil: jug(ink.grey, ink.red),
  pesticide: jug(ink.green, ink.red),
  spray_cleaner_bottle: draw(
    shape(
      'M14 10h5c0 5 4 7 4 12v6.5q0 2-2 2h-9q-2 0-2-2V21c0-4 4-5 4-11z',
      ink.lime
    ),
    shape('M8 3h12q3 1 3 4l-3.5 1v3h-6V8l-3 4H9l2-5.5H8z', ink.white),
    box([12, 20, 9, 7], ink.white, 1.5),
    line('M5 3L3 2M5 5H2M5 7L3 8', ink.water)
  ),
  plastic_cap: cap(ink.blue),
  jar_lid: cap(ink.yellow),
  crown_cap: cap(ink.steel),
  glass_bottle: glassBottle(ink.mint, ink.green),
  wine_bottle: glassBottle(ink.green, ink.red),
  beer_bottle: glassBottle(ink.brown, ink.orange),
  glass_soda_bottle: glassBottle(ink.mint, ink.red),
  glass_milk_bottle: glassBottle(ink.white, ink.blue),
  spirits_bottle: glassBottle(ink.copper, ink.black),
  olive_oil_bottle: glassBottle(ink.lime, ink.green),
  sauce_bottle: glassBottle(ink.red, ink.orange),
  broken_bottle: draw(
    tilt(
      -25,
      shape(
        'M14.4 2h3.2l.4 8c2 1.2 3 2.6 3 5v9l-2.5-4-2 6-2.5-5-3 3v-9c0-2.4 1-3.8 3-5z',
        ink.green
      ),
      shine('M12.8 17q0-3 2-5')
    ),
    shape('M8 27l4-3 1 5zM25 27l4 2-6 1.5z', ink.green)
  ),
  perfume_bottle: draw(
    box([7, 12, 18, 17], ink.mint, 4),
    box([9, 17, 14, 10], ink.pink, 2.5),
    box([14, 9, 4, 3], ink.copper),
    box([12, 3.5, 8, 6], ink.yellow, 1.5),
    shine('M10 15v8')
  ),
  jam_jar: jar(ink.red, ink.yellow),
  pickle_jar: jar(ink.green, ink.yellow),
  sauce_jar: jar(ink.orange, ink.green),
  honey_jar: jar(ink.yellow, ink.copper),
  baby_food_jar: jar(ink.card, ink.blue),
  coffee_jar: jar(ink.brown, ink.red),
  plastic_jar: jar(ink.copper, ink.blue),
  drink_can: drinkCan(ink.blue, ink.white),
  soda_can: drinkCan(ink.red, ink.white),
  beer_can: drinkCan(ink.green, ink.yellow),
  energy_drink_can: drinkCan(ink.purple, ink.lime),
  food_tin: tin(ink.green, 20),
  soup_tin: tin(ink.red, 20),
  tuna_tin: tin(ink.blue, 9),
  pet_food_tin: tin(ink.purple, 15),
  biscuit_tin: tin(ink.copper, 12),
  coffee_tin: tin(ink.brown, 20),
  paint: draw(
    tin(ink.white, 18).body,
    shape(
      'M6 8q10 6 20 0v4q-1 4-3 1v6q-1.5 2.5-3 0v-4q-3 3-5 0v2q-1.5 2-3 0v-3q-5 1-6-2z',
      ink.purple
    ),
    line('M6 13q10 17 20 0', ink.grey)
  ),
  empty_aerosol: draw(aerosol(ink.water), dot([16, 19, 2.6], ink.white)),
  deodorant_can: draw(aerosol(ink.lilac), dot([16, 19, 2.6], ink.white)),
  full_aerosol: draw(
    aerosol(ink.red),
    shape('M16.5 15q5 6 1.5 9h-3.5q-2-3 1-5.5z', ink.yellow),
    line('M20 3l7-1.5M20 4.5h9M20.5 6l6.5 2', ink.pink)
  ),
  gas_canister: draw(
    box([14, 4, 4, 5], ink.steel),
    box([11.5, 2.5, 9, 2.2], ink.red, 1),
    shape('M6 16q0-8 10-8t10 8v11H6z', ink.blue),
    box([5.4, 26.5, 21.2, 2.4], ink.steel, 1.2),
    shape('M16 13q7 7 2.5 11h-5q-3-4 1-7l.8 2z', ink.orange),
    shine('M8.5 22v-6q0-3 3-4.5')
  ),
  yoghurt_pot: pot(ink.pink, ink.steel, 8),
  margarine_tub: pot(ink.yellow, ink.yellow, 12.5),
  ice_cream_tub: pot(ink.water, ink.pink, 12),
  paper_cup: cup(ink.paper, ink.brown),
  foam_cup: cup(ink.white, ink.white),
  plastic_cup: cup(ink.water, ink.water),
  compostable_plastic: draw(
    cup(ink.mint, ink.green).body,
    shape('M13 22q-1-6 6-6 0 6-6 6z', ink.white)
  ),
  foam_tray: draw(tray(ink.white, ink.steel)),
  black_tray: draw(tray(ink.dark, ink.black), shine('M5 9.7h22')),
  foil_tray: draw(
    tray(ink.steel, ink.grey),
    shine('M8 18l.7 5M12 18l.4 5M16 18v5M20 18l-.4 5M24 18l-.7 5')
  ),
  takeaway_tub: draw(tray(ink.water, ink.white)),
  fruit_punnet: draw(
    tray(ink.water, ink.blue),
    shine('M10 18l.5 4M16 18v4M22 18l-.5 4')
  ),
  oven_dish: draw(
    tray(ink.mint, ink.water),
    line('M11 6q-1.5-1.5 0-3M16 6q-1.5-1.5 0-3M21 6q-1.5-1.5 0-3', ink.white)
  ),
  drink_carton: carton(ink.green),
  milk_carton: carton(ink.blue),
  juice_carton: carton(ink.orange),
  crisp_packet: packet(ink.red),
  food_pouch: packet(ink.purple),
  toothpaste_tube: tube(ink.blue),
  cosmetic_tube: tube(ink.pink),
};
