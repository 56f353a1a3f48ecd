/** Town centres around Villefranche-sur-Saône, with the round trip from the practice. */
export const TOWNS = {
  'Villefranche-sur-Saône': {
    postcode: '69400',
    latitude: 45.9897,
    longitude: 4.7189,
    roundTripKm: 0,
  },
  Gleizé: {
    postcode: '69400',
    latitude: 45.989,
    longitude: 4.697,
    roundTripKm: 5,
  },
  Limas: {
    postcode: '69400',
    latitude: 45.976,
    longitude: 4.705,
    roundTripKm: 5,
  },
  Arnas: {
    postcode: '69400',
    latitude: 46.024,
    longitude: 4.708,
    roundTripKm: 9,
  },
  Pommiers: {
    postcode: '69480',
    latitude: 45.954,
    longitude: 4.692,
    roundTripKm: 11,
  },
  Anse: {
    postcode: '69480',
    latitude: 45.936,
    longitude: 4.719,
    roundTripKm: 12,
  },
  Lacenas: {
    postcode: '69640',
    latitude: 45.989,
    longitude: 4.644,
    roundTripKm: 14,
  },
};

export const PRESCRIBERS = {
  vasseur: { prescriberId: '691234561', prescriberName: 'Dr Vasseur' },
  benamou: { prescriberId: '691048714', prescriberName: 'Dr Benamou' },
  lacombe: { prescriberId: '691173025', prescriberName: 'Dr Lacombe' },
  nguyen: { prescriberId: '10004812730', prescriberName: 'Dr Nguyen' },
};
