export const proof = {
  language: 'Customer’s language',
  compliance: 'Stops scanned',
  verified: 'By NFC sticker',
  pdf: 'Download PDF',
  xlsx: 'Download Excel',
  empty: 'No planned stops in this period',
  emptyHint: 'Choose dates on which a route went through this building.',
  noBuildings: 'No buildings yet',
  noBuildingsHint: 'Once a route has been worked in a building, its proof of service is here.',
  contents: 'In the document',
  shown: 'The customer sees',
  shownHint:
    'Compliance, each night, each room by floor, the misses with their reasons, and how strong the evidence is.',
  hidden: 'The customer never sees',
  hiddenHint: 'Staff names, hours worked, alerts or notes.',
};
