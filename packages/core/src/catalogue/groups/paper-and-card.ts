import { type CatalogueItem, itemsOf } from '../item';

export const PAPER_AND_CARD: readonly CatalogueItem[] = [
  ...itemsOf('paper', null, {
    office_paper:
      'Sheet of paper, paper, office paper, printer paper, copy paper, A4 paper, document, scrap paper, crumpled paper',
    newspaper: 'Newspaper, newsprint, news paper',
    magazine: 'Magazine, comic, glossy magazine',
    leaflet: 'Leaflet, flyer, brochure, pamphlet, junk mail, menu',
    catalogue: 'Catalogue, catalog, phone book, instruction manual',
    letter: 'Letter, bill, bank statement, mail',
    notebook: 'Paper notebook, notebook, notepad, exercise book',
    calendar: 'Paper calendar, poster, paper map',
  }),
  ...itemsOf('paper', 'book', {
    paperback: 'Paperback book, book, novel, textbook',
  }),
  ...itemsOf('paper', 'paper_packaging', {
    paper_bag: 'Paper bag, brown paper bag, flour bag, paper shopping bag',
    packing_paper: 'Brown packing paper, kraft paper, plain wrapping paper',
  }),
  ...itemsOf('paper', 'shredded_paper', {
    shredded_paper: 'Shredded paper, shredding',
  }),
  ...itemsOf('paper', 'window_envelope', {
    envelope: 'Envelope, paper envelope',
    window_envelope: 'Window envelope, envelope with plastic window',
    sticky_note: 'Sticky note, Post-it note',
  }),
  ...itemsOf('cardboard', null, {
    cardboard_box:
      'Cardboard box, box, delivery box, shipping box, Amazon box, parcel, moving box',
    corrugated_card:
      'Cardboard, corrugated cardboard, card, flattened box, piece of cardboard, cardboard sheet',
    cereal_box: 'Cereal box, cereal packet, cornflakes box',
    shoe_box: 'Shoe box, shoebox',
    toilet_roll_tube:
      'Toilet roll tube, toilet paper roll, loo roll, cardboard tube, kitchen roll tube, paper towel roll',
    food_box:
      'Cardboard food box, pasta box, tea box, cracker box, biscuit box, cookie box, paperboard',
    tissue_box: 'Empty tissue box, Kleenex box',
    product_box:
      'Small product box, medicine box, toothpaste box, cardboard packaging, cardboard sleeve, gift box',
    card_mailer: 'Cardboard envelope, book mailer',
  }),
  ...itemsOf('cardboard', 'clean_pizza_box', {
    pizza_box: 'Clean pizza box, pizza box, frozen pizza box, pizza carton',
  }),
  ...itemsOf('cardboard', 'egg_box', {
    egg_box: 'Egg box, egg carton, pulp egg tray, pulp cup holder',
  }),
  ...itemsOf('general', 'greasy_card', {
    greasy_pizza_box:
      'Greasy pizza box, dirty pizza box, soiled pizza box, oily pizza box, used pizza box',
    paper_plate:
      'Used paper plate, paper plate, greasy cardboard, burger box, greasy paper bag',
  }),
  ...itemsOf('general', 'receipt', {
    receipt: 'Till receipt, receipt, thermal paper, parking ticket',
  }),
  ...itemsOf('general', 'paper_cup', {
    paper_cup:
      'Paper coffee cup, coffee cup, paper cup, takeaway cup, Starbucks cup',
  }),
  ...itemsOf('general', 'drink_carton', {
    drink_carton:
      'Drink carton, Tetra Pak, tetrapak, beverage carton, carton, soup carton',
    milk_carton: 'Milk carton, oat milk carton, soy milk carton',
    juice_carton: 'Juice carton, juice box, orange juice carton',
    crisp_tube: 'Crisp tube, Pringles can, Pringles tube, chip can',
  }),
  ...itemsOf('general', 'tissue', {
    tissue: 'Used tissue, Kleenex, facial tissue, toilet paper',
    kitchen_roll:
      'Used kitchen roll, paper towel, kitchen paper, kitchen towel',
    napkin: 'Paper napkin, serviette',
  }),
  ...itemsOf('general', 'baking_paper', {
    baking_paper:
      'Baking paper, parchment paper, greaseproof paper, wax paper, cupcake case',
  }),
  ...itemsOf('general', 'glitter_wrap', {
    gift_wrap:
      'Glitter or foil gift wrap, gift wrap, wrapping paper, shiny wrapping paper, ribbon',
    glitter_card:
      'Glittery greetings card, glitter card, glittery Christmas card',
  }),
  ...itemsOf('general', 'coated_paper', {
    photograph: 'Photograph, photo, photo paper, Polaroid',
    laminated_paper: 'Laminated paper, sticker backing, wallpaper, stickers',
    padded_envelope: 'Padded envelope, bubble mailer, Jiffy bag',
  }),
];
