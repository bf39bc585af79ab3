import type { RouteInput } from '@bunkbell/core/common/route';
import type { medicalRoutes } from '@bunkbell/core/medical/routes';

type DemoOrder = Omit<RouteInput<typeof medicalRoutes.createOrder>, 'childId' | 'startDate' | 'endDate'>;

/** `roundTime` is the current time rounded down to a half hour, so that doses are due whenever the demo starts. */
export function listDemoOrders(roundTime: string): [childName: string, order: DemoOrder][] {
  return [
    ['Ben Carter', { drug: 'Cetirizine', dose: '10 mg', times: [roundTime] }],
    [
      'Maya Cohen',
      {
        drug: 'Beclometasone',
        dose: '2 puffs',
        route: 'Inhaled',
        instructions: 'With spacer',
        times: [roundTime],
      },
    ],
    [
      'George Amankwah',
      {
        drug: 'Emollient cream',
        dose: 'Thin layer',
        route: 'On the skin',
        instructions: 'Both arms',
        times: [roundTime],
      },
    ],
    ['Leo Rossi', { drug: 'Omeprazole', dose: '10 mg', instructions: 'Before breakfast', times: ['07:00'] }],
    [
      'Kofi Mensah',
      { drug: 'Amoxicillin', dose: '250 mg', instructions: 'With food', times: ['08:00', '13:00', '18:00'] },
    ],
    ['Zara Okafor', { drug: 'Melatonin', dose: '2 mg', instructions: 'An hour before lights out', times: ['20:30'] }],
    [
      'Maya Cohen',
      {
        drug: 'Salbutamol',
        dose: '2 puffs',
        route: 'Inhaled',
        instructions: 'For wheezing',
        prn: true,
        maxDailyDoses: 4,
      },
    ],
    [
      'Oscar Novák',
      {
        drug: 'Paracetamol',
        dose: '500 mg',
        instructions: 'For pain',
        prn: true,
        minIntervalHours: 4,
        maxDailyDoses: 4,
      },
    ],
  ];
}

export const DEMO_VISITS = [
  {
    childName: 'Kit Lawson',
    minutesAgo: 1700,
    complaint: 'Grazed knee on the jetty',
    treatment: 'Cleaned and dressed.',
    parentsInformed: false,
  },
  {
    childName: 'Maya Cohen',
    minutesAgo: 1300,
    complaint: 'Wheezy after the relay',
    treatment: 'Used her reliever and rested. Chest clear after 15 minutes.',
    parentsInformed: true,
  },
  {
    childName: 'Oscar Novák',
    minutesAgo: 95,
    complaint: 'Headache',
    treatment: 'Water, paracetamol and half an hour in the shade.',
    parentsInformed: true,
  },
  {
    childName: 'Bea Thornton',
    minutesAgo: 20,
    complaint: 'Homesick',
    treatment: 'Hot chocolate and a chat. Her leader will check on her tonight.',
    parentsInformed: false,
  },
];
