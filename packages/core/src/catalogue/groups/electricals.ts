import { type CatalogueItem, itemsOf } from '../item';

export const ELECTRICALS: readonly CatalogueItem[] = [
  ...itemsOf('ewaste', null, {
    electrical_item:
      'Electrical item, electronics, e-waste, ewaste, electronic waste, electronic device, gadget, small appliance, WEEE',
    phone:
      'Mobile phone, phone, cell phone, cellphone, smartphone, iPhone, Android phone',
    laptop: 'Laptop, notebook computer, MacBook, Chromebook',
    tablet: 'Tablet computer, tablet, iPad, e-reader, Kindle',
    computer: 'Desktop computer, computer, PC',
    keyboard: 'Computer keyboard, keyboard',
    mouse: 'Computer mouse, mouse',
    printer: 'Printer, scanner',
    router: 'Wi-Fi router, modem, set-top box',
    camera: 'Digital camera, camera, camcorder, webcam',
    game_console:
      'Games console, game controller, gamepad, PlayStation, Xbox, Nintendo Switch',
    radio: 'Radio, stereo, DVD player, CD player, music player',
    circuit_board: 'Circuit board, PCB, motherboard, graphics card',
    hard_drive: 'Hard drive, USB stick, flash drive, memory card, SSD',
    kettle: 'Electric kettle, kettle, coffee machine, coffee maker',
    toaster: 'Toaster, blender, air fryer, food mixer',
    hair_dryer:
      'Hair dryer, hairdryer, blow dryer, hair straighteners, curling iron',
    clothes_iron: 'Clothes iron, steam iron',
    lamp: 'Desk lamp, table lamp, electric fan, heater',
  }),
  ...itemsOf('ewaste', 'large_appliance', {
    television: 'Television, TV, monitor, computer screen',
    microwave: 'Microwave oven, microwave',
    vacuum_cleaner: 'Vacuum cleaner, Hoover',
    washing_machine: 'Washing machine, dishwasher, tumble dryer',
    fridge: 'Fridge, refrigerator, freezer',
  }),
  ...itemsOf('ewaste', 'hidden_battery', {
    electric_toothbrush: 'Electric toothbrush, battery toothbrush',
    electronic_toy:
      'Electronic toy, battery toy, toy robot, remote control car, drone',
    headphones: 'Headphones, earphones, earbuds, AirPods, headset',
    speaker: 'Bluetooth speaker, portable speaker',
    smartwatch: 'Smartwatch, watch, fitness tracker, Fitbit',
    remote_control: 'Remote control, TV remote',
    torch: 'Torch, flashlight, bike light',
    calculator: 'Calculator',
    alarm_clock: 'Alarm clock, clock, kitchen scales, digital thermometer',
    shaver: 'Electric shaver, electric razor, hair clippers, beard trimmer',
    smoke_alarm: 'Smoke alarm, smoke detector',
    power_tool: 'Cordless drill, power tool, electric drill',
  }),
  ...itemsOf('ewaste', 'vape', {
    vape: 'Vape, e-cigarette, disposable vape, vape pen, e-cig, Elf Bar',
  }),
  ...itemsOf('ewaste', 'cable', {
    charger: 'Charger, phone charger, laptop charger, power adapter, plug',
    cable:
      'Cable, USB cable, charging cable, power cord, HDMI cable, electrical wire',
    extension_lead: 'Extension lead, extension cord, power strip',
    string_lights: 'Fairy lights, string lights, Christmas lights',
  }),
  ...itemsOf('ewaste', 'led_bulb', {
    led_bulb:
      'LED bulb, light bulb, lightbulb, bulb, LED light bulb, smart bulb',
  }),
  ...itemsOf('ewaste', 'fluorescent', {
    fluorescent_bulb:
      'Fluorescent bulb, CFL, energy-saving bulb, compact fluorescent lamp',
    fluorescent_tube: 'Fluorescent tube, strip light, neon tube',
  }),
  ...itemsOf('ewaste', 'ink_cartridge', {
    ink_cartridge: 'Ink cartridge, printer cartridge, toner cartridge',
  }),
  ...itemsOf('battery', 'alkaline', {
    aa_battery:
      'AA battery, alkaline battery, household battery, double A battery, Duracell',
    aaa_battery: 'AAA battery, triple A battery',
    d_battery: 'C or D battery, D cell, C cell',
    nine_volt_battery: '9-volt battery, 9V battery, nine volt battery',
  }),
  ...itemsOf('battery', null, {
    battery: 'Battery',
    rechargeable_battery: 'Rechargeable battery, NiMH battery, NiCd battery',
  }),
  ...itemsOf('battery', 'button_cell', {
    button_cell:
      'Button cell, coin cell, button battery, coin battery, watch battery, hearing aid battery, CR2032',
  }),
  ...itemsOf('battery', 'lithium', {
    power_bank: 'Power bank, powerbank, portable charger, battery pack',
    phone_battery:
      'Phone battery, lithium battery, lithium-ion battery, camera battery, swollen battery',
    laptop_battery: 'Laptop battery',
    tool_battery:
      'Power tool battery, drill battery, e-bike battery, scooter battery',
  }),
  ...itemsOf('battery', 'car_battery', {
    car_battery: 'Car battery, lead-acid battery, motorcycle battery',
  }),
];
