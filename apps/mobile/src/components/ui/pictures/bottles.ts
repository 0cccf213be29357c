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

const cap = (fill: string): Picture =>
  draw(
    dot([16, 20, 12, 5], fill),
    box([4, 13, 24, 7], fill),
    shadow('M4 13h24v7a12 5 0 0 1-24 0z'),
    dot([16, 13, 12, 5], fill),
    shine('M7 19v2.5M11.5 20v3M16 20.5v3M20.5 20v3M25 19v2.5')
  );

export const BOTTLES: Record<string, Picture> = {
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
};
