import { type CatalogueItem, itemsOf } from '../item';

export const HOUSEHOLD: readonly CatalogueItem[] = [
  ...itemsOf('general', null, {
    general_waste:
      'General waste, general, trash, rubbish, garbage, residual waste',
    toothbrush: 'Toothbrush, manual toothbrush, dental floss',
    razor: 'Disposable razor',
    sponge: 'Kitchen sponge, scourer, dishcloth',
    cotton_bud: 'Cotton bud, cotton swab, Q-tip, cotton pad, cotton wool',
    plaster: 'Sticking plaster, Band-Aid, bandage',
    face_mask: 'Disposable face mask, surgical mask',
    rubber_gloves: 'Rubber gloves, latex gloves, disposable gloves',
    cigarette_butt: 'Cigarette butt, cigarette end, cold ash',
    chewing_gum: 'Chewing gum, gum',
    pen: 'Pen, biro, ballpoint, marker, felt tip',
    pencil: 'Pencil, crayon, eraser',
    sticky_tape: 'Sticky tape, Sellotape, Scotch tape, packing tape, duct tape',
    balloon: 'Balloon, rubber band, elastic band',
    candle: 'Candle stub, candle wax',
    vacuum_bag: 'Vacuum bag, dust, sweepings, dryer lint',
    cat_litter: 'Cat litter, dog poo bag, dog poop, pet waste',
    hairbrush: 'Hairbrush, comb',
    sunglasses: 'Broken sunglasses, spectacles, eyeglasses, contact lenses',
    umbrella: 'Broken umbrella',
    cork: 'Wine cork, cork',
    chopsticks: 'Disposable chopsticks, toothpick, lolly stick, popsicle stick',
    rubbish_bag: 'Bag of rubbish, trash bag, garbage bag, bin bag, bin liner',
  }),
  ...itemsOf('general', 'sanitary', {
    nappy: 'Nappy, diaper, nappies, Pampers',
    wet_wipe: 'Wet wipe, baby wipe, cleaning wipe, makeup wipe',
    sanitary_pad: 'Sanitary pad, tampon, sanitary towel, period pad, condom',
  }),
  ...itemsOf('general', 'bulky', {
    furniture: 'Furniture, chair, sofa, couch, wardrobe',
    mattress: 'Mattress, duvet, pillow, carpet, rug',
    tyre: 'Tyre, tire',
    rubble: 'Rubble, bricks, tiles, timber, wood',
  }),
  ...itemsOf('general', 'pressurised', {
    gas_canister:
      'Gas canister, camping gas, propane tank, butane canister, gas bottle, gas cylinder, helium tank, nitrous oxide canister',
    full_aerosol:
      'Part-full aerosol, full aerosol can, half full spray can, spray paint can',
    lighter: 'Lighter, cigarette lighter',
    fire_extinguisher: 'Fire extinguisher',
  }),
  ...itemsOf('general', 'chemical', {
    paint: 'Leftover paint, paint tin, paint can, varnish',
    motor_oil:
      'Motor oil bottle, engine oil, antifreeze, petrol can, gasoline can',
    pesticide:
      'Pesticide bottle, weedkiller, weed killer, insecticide, rat poison',
    solvent:
      'Solvent, white spirit, paint thinner, nail polish, nail varnish, household chemicals, drain cleaner',
    mercury_thermometer: 'Mercury thermometer, thermometer',
  }),
  ...itemsOf('general', 'medicine', {
    medicines:
      'Medicines, medication, pills, unused tablets, expired drugs, cough syrup, antibiotics',
    inhaler: 'Inhaler, asthma inhaler',
  }),
  ...itemsOf('general', 'sharps', {
    syringe:
      'Needle or syringe, syringe, needle, sharps, lancet, insulin pen, EpiPen',
  }),
];
