import type { SamplePatient } from './SamplePatient';

export const LONG_TERM_PATIENTS: SamplePatient[] = [
  {
    firstName: 'Marcel',
    lastName: 'Dumoulin',
    sex: 'male',
    age: 86,
    street: '8 rue des Jardiniers',
    town: 'Villefranche-sur-Saône',
    fields: {
      fullExemption: true,
      accessNotes: 'Boîte à clés 2741, à gauche du portail',
      contactName: 'Sylvie Dumoulin (fille)',
      contactPhone: '06 39 98 41 07',
    },
    prescriptions: [
      {
        prescriber: 'vasseur',
        startedDaysAgo: 10,
        durationDays: 90,
        acts: [
          { actCode: 'daily_fee_intermediate', times: ['07:00'] },
          { actCode: 'glucose_monitoring', times: ['07:00', '11:45', '18:30'] },
          { actCode: 'insulin_injection', times: ['07:00', '11:45', '18:30'] },
        ],
        requiresNightCare: true,
        requiresDailyCare: true,
        treatments: [
          {
            drug: 'NovoRapid',
            dose: '6 UI',
            schedule: 'Avant le repas, selon la glycémie',
            times: [],
          },
          {
            drug: 'Lantus',
            dose: '22 UI',
            schedule: 'Le soir',
            times: ['18:30'],
          },
        ],
        photoCount: 2,
      },
    ],
  },
  {
    firstName: 'Fatima',
    lastName: 'Belkacem',
    sex: 'female',
    age: 71,
    street: '41 rue des Fayettes',
    town: 'Villefranche-sur-Saône',
    fields: { accessNotes: 'Bâtiment C, 3e étage, code 48B2' },
    prescriptions: [
      {
        prescriber: 'benamou',
        startedDaysAgo: 10,
        durationDays: 90,
        acts: [
          { actCode: 'glucose_monitoring', times: ['07:30', '18:45'] },
          { actCode: 'insulin_injection', times: ['07:30', '18:45'] },
        ],
        requiresNightCare: true,
        requiresDailyCare: true,
        exemption: 'long_term_illness',
      },
    ],
  },
  {
    firstName: 'Yvonne',
    lastName: 'Charrier',
    sex: 'female',
    age: 91,
    street: '3 impasse des Glycines',
    town: 'Limas',
    fields: {
      fullExemption: true,
      allergies: 'Latex',
      contactName: 'Paul Charrier (neveu)',
      contactPhone: '06 39 98 12 55',
    },
    prescriptions: [
      {
        prescriber: 'lacombe',
        startedDaysAgo: 10,
        durationDays: 180,
        acts: [{ actCode: 'daily_fee_heavy', times: ['08:45'] }],
        requiresDailyCare: true,
      },
    ],
  },
  {
    firstName: 'Lucien',
    lastName: 'Perrin',
    sex: 'male',
    age: 84,
    street: '27 chemin du Vieux-Puits',
    town: 'Pommiers',
    fields: { accessNotes: 'Entrer par la cour, le chien est gentil' },
    prescriptions: [
      {
        prescriber: 'lacombe',
        startedDaysAgo: 9,
        durationDays: 90,
        acts: [{ actCode: 'daily_fee_light', times: ['09:15'] }],
        requiresDailyCare: true,
        exemption: 'long_term_illness',
      },
    ],
  },
  {
    firstName: 'Ginette',
    lastName: 'Perrin',
    sex: 'female',
    age: 82,
    street: '27 chemin du Vieux-Puits',
    town: 'Pommiers',
    isHousemate: true,
    prescriptions: [
      {
        prescriber: 'lacombe',
        startedDaysAgo: 9,
        durationDays: 30,
        acts: [{ actCode: 'medication_administration', times: ['09:15'] }],
        requiresDailyCare: true,
      },
    ],
  },
  {
    firstName: 'Henri',
    lastName: 'de Saint-Amand',
    sex: 'male',
    age: 79,
    street: 'Le Clos des Vignes, route du Morgon',
    town: 'Lacenas',
    fields: {
      fullExemption: true,
      isPalliative: true,
      contactName: 'Béatrice de Saint-Amand (épouse)',
      contactPhone: '06 39 98 77 30',
      nextVisitNote: 'Faire le point sur la douleur avec son épouse',
    },
    prescriptions: [
      {
        prescriber: 'nguyen',
        startedDaysAgo: 6,
        durationDays: 30,
        acts: [{ actCode: 'sc_injection', times: ['10:15', '19:30'] }],
        requiresDailyCare: true,
        treatments: [
          {
            drug: 'Morphine',
            dose: '5 mg',
            schedule: 'Matin et soir, après évaluation de la douleur',
            times: [],
          },
        ],
      },
    ],
  },
  {
    firstName: 'Raymonde',
    lastName: 'Guillot',
    sex: 'female',
    age: 88,
    street: '15 rue de la Quarantaine',
    town: 'Villefranche-sur-Saône',
    fields: { accessNotes: 'Sonner deux fois, elle entend mal' },
    prescriptions: [
      {
        prescriber: 'vasseur',
        startedDaysAgo: 8,
        durationDays: 30,
        acts: [
          { actCode: 'medication_administration', times: ['08:00', '18:00'] },
        ],
        requiresDailyCare: true,
        exemption: 'long_term_illness',
      },
    ],
  },
  {
    firstName: 'Robert',
    lastName: 'Chanel',
    sex: 'male',
    age: 77,
    street: '6 allée des Platanes',
    town: 'Arnas',
    prescriptions: [
      {
        prescriber: 'nguyen',
        startedDaysAgo: 7,
        durationDays: 60,
        acts: [
          {
            actCode: 'heart_failure_copd_monitoring',
            times: ['11:00'],
            intervalDays: 7,
          },
        ],
        exemption: 'long_term_illness',
      },
    ],
  },
  {
    firstName: 'Michèle',
    lastName: 'Faure',
    sex: 'female',
    age: 74,
    street: '19 rue du Beaujolais',
    town: 'Arnas',
    fields: {
      nextVisitNote: 'Déposer le tube d’INR au laboratoire avant 11 h',
    },
    prescriptions: [
      {
        prescriber: 'benamou',
        startedDaysAgo: 10,
        durationDays: 90,
        acts: [{ actCode: 'blood_draw', times: ['08:10'], weekdays: [1, 4] }],
      },
    ],
  },
  {
    firstName: 'Gérard',
    lastName: 'Lapalus',
    sex: 'male',
    age: 69,
    street: '52 avenue de la Gare',
    town: 'Anse',
    prescriptions: [
      {
        prescriber: 'nguyen',
        startedDaysAgo: 5,
        durationDays: 30,
        acts: [{ actCode: 'stoma_dressing', times: ['09:45'] }],
        requiresDailyCare: true,
        exemption: 'long_term_illness',
      },
    ],
  },
];
