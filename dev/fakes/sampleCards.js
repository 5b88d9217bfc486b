/** Invented cards. Each line is `[text, text height in pixels]`. */
export const SAMPLE_CARDS = [
  [
    ['NORDWIND', 56],
    ['Amara Okafor', 64],
    ['Head of Grid Storage', 34],
    ['Nordwind Energie GmbH', 30],
    ['Tel +49 201 5550142', 28],
    ['amara@nordwind.example', 28],
  ],
  [
    ['Kenji Tanaka', 62],
    ['Director, Supply Chain', 34],
    ['Hoshi Logistics Co., Ltd.', 38],
    ['2-4-1 Konan, Minato-ku, Tokyo 108-0075', 26],
    ['TEL +81 3 5555 0171  FAX +81 3 5555 0172', 26],
    ['k.tanaka@hoshi-logistics.example', 26],
  ],
  [
    ['SOLVIA LABS', 70],
    ['Dr. Marta Ruiz', 54],
    ['Co-Founder & CTO', 32],
    ['Diagnostics for everyone', 26],
    ['M +34 612 555 014', 26],
    ['marta.ruiz@solvialabs.example | www.solvialabs.example', 26],
  ],
  [
    ['Jonas Lindqvist', 60],
    ['Partner', 32],
    ['Fjord Capital', 40],
    ['Birger Jarlsgatan 12, 114 34 Stockholm', 26],
    ['+46 70 174 06 25', 26],
    ['jonas@fjordcapital.example', 26],
  ],
  [
    ['Ledgerline', 66],
    ['PRIYA SHAH', 52],
    ['Founder', 30],
    ['Cell (415) 555-0134', 26],
    ['San Francisco, CA 94107', 26],
    ['priya @ledgerline.example', 26],
  ],
];
