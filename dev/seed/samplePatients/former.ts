import type { SamplePatient } from './SamplePatient';

export const FORMER_PATIENTS: SamplePatient[] = [
  {
    firstName: 'Éliane',
    lastName: 'Aubert',
    sex: 'female',
    age: 83,
    street: '11 rue du Collège',
    town: 'Villefranche-sur-Saône',
    prescriptions: [],
  },
  {
    firstName: 'Patrick',
    lastName: 'Le Goff',
    sex: 'male',
    age: 61,
    street: '36 route de Lucenay',
    town: 'Anse',
    prescriptions: [],
  },
  {
    firstName: 'Inès',
    lastName: 'Martinez',
    sex: 'female',
    age: 27,
    street: '60 rue de Belleville',
    town: 'Villefranche-sur-Saône',
    fields: { fundCode: null },
    prescriptions: [],
  },
  {
    firstName: 'Joseph',
    lastName: 'Klein',
    sex: 'male',
    age: 80,
    street: '4 allée des Cèdres',
    town: 'Limas',
    fields: { fundScheme: 'alsace_moselle' },
    prescriptions: [],
  },
];
