import { type CatalogueItem, itemsOf } from '../item';

export const TEXTILES: readonly CatalogueItem[] = [
  ...itemsOf('textile', null, {
    clothes: 'Clothes, clothing, textiles, fabric, cloth, garment',
    t_shirt: 'T-shirt, tshirt, tee, vest top, tank top',
    shirt: 'Shirt, blouse, polo shirt',
    jeans: 'Jeans, trousers, pants, leggings, denim',
    shorts: 'Shorts, swimsuit, swimming trunks',
    dress: 'Dress, skirt, sari',
    jumper: 'Jumper, sweater, hoodie, sweatshirt, cardigan, pullover',
    coat: 'Coat, jacket, raincoat, blazer, suit',
    socks: 'Socks, tights, pantyhose',
    underwear: 'Clean underwear, bra, pyjamas, pajamas',
    scarf: 'Scarf, tie, shawl',
    gloves: 'Woolly gloves, mittens',
    hat: 'Hat, baseball cap, beanie',
    towel: 'Towel, bath towel, tea towel, dish towel',
    bed_linen:
      'Bed sheet, bedding, pillowcase, blanket, duvet cover, curtains, tablecloth',
    handbag: 'Handbag, purse, belt, tote bag',
    backpack: 'Backpack, rucksack, school bag',
  }),
  ...itemsOf('textile', 'shoes', {
    trainers: 'Trainers, sneakers, shoes, running shoes',
    boots: 'Boots, wellies',
    sandals: 'Sandals, high heels, slippers, flip-flops',
  }),
  ...itemsOf('textile', 'worn_textile', {
    worn_clothes:
      'Worn-out clean clothes, torn clothes, ripped shirt, damaged clothes, rags',
    fabric_scraps: 'Fabric scraps, offcuts, yarn',
  }),
];
