import type { SamplePatient } from './SamplePatient';

export const SHORT_TERM_PATIENTS: SamplePatient[] = [
  {
    firstName: 'Simone',
    lastName: 'Berthier',
    sex: 'female',
    age: 78,
    street: '12 rue des Acacias',
    town: 'Gleizé',
    fields: { allergies: 'Pénicilline, Bétadine' },
    prescriptions: [
      {
        prescriber: 'vasseur',
        startedDaysAgo: 10,
        durationDays: 30,
        acts: [
          {
            actCode: 'compression_ulcer_dressing',
            times: ['08:30'],
            intervalDays: 2,
          },
        ],
      },
      {
        prescriber: 'vasseur',
        startedDaysAgo: 2,
        durationDays: 10,
        acts: [{ actCode: 'sc_injection', times: ['08:30'] }],
        requiresDailyCare: true,
      },
    ],
  },
  {
    firstName: 'Jean-Baptiste',
    lastName: 'Morel',
    sex: 'male',
    age: 58,
    street: '104 rue de Thizy',
    town: 'Villefranche-sur-Saône',
    prescriptions: [
      {
        prescriber: 'nguyen',
        startedDaysAgo: 8,
        durationDays: 10,
        acts: [
          { actCode: 'sc_injection', times: ['08:15'] },
          {
            actCode: 'simple_surgical_dressing',
            times: ['08:15'],
            intervalDays: 2,
          },
        ],
        requiresDailyCare: true,
      },
    ],
  },
  {
    firstName: 'Léo',
    lastName: 'Garnier',
    sex: 'male',
    age: 5,
    street: '9 rue des Écoles',
    town: 'Gleizé',
    fields: {
      insuredName: 'Élodie Garnier',
      accessNotes: 'Patch anesthésiant posé par sa mère à 16 h 30',
    },
    prescriptions: [
      {
        prescriber: 'benamou',
        startedDaysAgo: 2,
        durationDays: 7,
        acts: [{ actCode: 'im_injection', times: ['17:30'] }],
        requiresDailyCare: true,
        treatments: [
          {
            drug: 'Ceftriaxone',
            dose: '1 g',
            schedule: 'Une fois par jour',
            times: [],
          },
        ],
      },
    ],
  },
  {
    firstName: 'Chloé',
    lastName: 'Da Silva',
    sex: 'female',
    age: 31,
    street: '22 boulevard des Tanneurs',
    town: 'Villefranche-sur-Saône',
    prescriptions: [
      {
        prescriber: 'lacombe',
        startedDaysAgo: 4,
        durationDays: 21,
        acts: [{ actCode: 'sc_injection', times: ['17:45'] }],
        requiresDailyCare: true,
        exemption: 'maternity',
      },
    ],
  },
  {
    firstName: 'Karim',
    lastName: 'Haddad',
    sex: 'male',
    age: 44,
    street: '5 rue des Frères-Lumière',
    town: 'Villefranche-sur-Saône',
    prescriptions: [
      {
        prescriber: 'benamou',
        startedDaysAgo: 6,
        durationDays: 15,
        acts: [{ actCode: 'packed_wound_dressing', times: ['12:15'] }],
        requiresDailyCare: true,
        exemption: 'work_accident',
        careLocation: 'practice',
      },
    ],
  },
  {
    firstName: 'Thérèse',
    lastName: 'Lefèvre',
    sex: 'female',
    age: 81,
    street: '30 montée de l’Église',
    town: 'Gleizé',
    fields: { complementaryId: null, memberNo: null },
    prescriptions: [
      {
        prescriber: 'vasseur',
        startedDaysAgo: 3,
        durationDays: 15,
        acts: [{ actCode: 'simple_dressing', times: ['10:40'] }],
        requiresDailyCare: true,
      },
    ],
  },
  {
    firstName: 'André',
    lastName: 'Jacquet',
    sex: 'male',
    age: 72,
    street: '2 place du Marché',
    town: 'Arnas',
    prescriptions: [
      {
        prescriber: 'nguyen',
        startedDaysAgo: 1,
        durationDays: 7,
        acts: [{ actCode: 'infusion_short', times: ['11:15'] }],
        requiresDailyCare: true,
        treatments: [
          {
            drug: 'Ertapénem',
            dose: '1 g',
            schedule: 'Dans 50 ml de NaCl, sur 30 minutes',
            times: [],
          },
        ],
      },
    ],
  },
  {
    firstName: 'Françoise',
    lastName: 'Œuvrard',
    sex: 'female',
    age: 66,
    street: '48 rue d’Anse',
    town: 'Villefranche-sur-Saône',
    prescriptions: [
      {
        prescriber: 'lacombe',
        startedDaysAgo: 0,
        durationDays: 1,
        acts: [{ actCode: 'blood_draw', times: ['07:45'] }],
        photoCount: 0,
      },
    ],
  },
  {
    firstName: 'Bernard',
    lastName: 'Large',
    sex: 'male',
    age: 75,
    street: '14 chemin des Pierres-Dorées',
    town: 'Limas',
    prescriptions: [
      {
        prescriber: 'vasseur',
        startedDaysAgo: 5,
        durationDays: 14,
        acts: [{ actCode: 'sc_injection', times: ['19:00'] }],
        requiresDailyCare: true,
      },
    ],
  },
  {
    firstName: 'Nadine',
    lastName: 'Rollet',
    sex: 'female',
    age: 53,
    street: '7 rue des Marais',
    town: 'Villefranche-sur-Saône',
    prescriptions: [
      {
        prescriber: 'nguyen',
        startedDaysAgo: -2,
        durationDays: 1,
        acts: [{ actCode: 'suture_removal_large', times: ['10:00'] }],
      },
    ],
  },
];
