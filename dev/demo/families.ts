import type { Gender } from '@bunkbell/core/registration/child';
import type { DEMO_SESSION_IDS } from './demo-camp';

interface ChildOptions {
  /** Defaults to `accepted` where the session has a place. */
  outcome?: 'submitted' | 'cancelled';
  /** `null` leaves the medical details for later. */
  medical?: { allergies?: string[]; conditions?: string; dietary?: string } | null;
  withholdsPhotos?: boolean;
}

export type DemoChild = [name: string, gender: Gender, age: number, parentName: string, options?: ChildOptions];

/** Each session's children, in the order that they registered. */
export const DEMO_CHILDREN = {
  running: [
    ['Zara Okafor', 'female', 11, 'Amara Okafor'],
    ['Aiko Tanaka', 'female', 10, 'Yumi Tanaka'],
    ['Ben Carter', 'male', 10, 'Helen Carter', { medical: { allergies: ['Peanuts'], conditions: 'Hay fever' } }],
    ['Chloé Martin', 'female', 11, 'Camille Martin', { withholdsPhotos: true }],
    ['Dev Patel', 'male', 11, 'Anjali Patel', { medical: { dietary: 'Vegetarian' } }],
    ['Elsa Lind', 'female', 10, 'Karin Lind'],
    ['Finn O’Neill', 'male', 11, 'Siobhán O’Neill', { medical: { allergies: ['Penicillin'] } }],
    ['Hana Yusuf', 'female', 11, 'Samira Yusuf', { medical: { dietary: 'Halal' } }],
    ['Idris Bello', 'male', 10, 'Tunde Bello'],
    ['Jonah Price', 'male', 10, 'Rhian Price'],
    ['Maya Cohen', 'female', 12, 'Rachel Cohen', { medical: { conditions: 'Asthma, well controlled' } }],
    ['Leo Rossi', 'male', 12, 'Paolo Rossi', { medical: { conditions: 'Acid reflux' } }],
    ['Łucja Kowalska', 'female', 12, 'Agnieszka Kowalska'],
    ['Niamh O’Fennwick', 'female', 12, 'Declan O’Fennwick', { medical: { allergies: ['Eggs', 'Sesame'] } }],
    ['Kofi Mensah', 'male', 12, 'Abena Mensah'],
    ['Noah Fischer', 'male', 11, 'Lena Fischer'],
    ['Olive Hart', 'female', 11, 'Jo Hart'],
    ['Rafael Costa', 'male', 12, 'Beatriz Costa', { withholdsPhotos: true }],
    ['Sana Malik', 'female', 12, 'Farah Malik', { medical: { dietary: 'Halal' } }],
    ['Tomás Díaz', 'male', 12, 'Inés Díaz'],
    ['Alfie Brooks', 'male', 8, 'Gemma Brooks', { medical: { allergies: ['Milk'], dietary: 'Dairy free' } }],
    ['Bea Thornton', 'female', 8, 'Alice Thornton'],
    ['Callum Fraser', 'male', 9, 'Moira Fraser'],
    ['Daisy Nguyen', 'female', 9, 'Linh Nguyen'],
    ['Emre Yılmaz', 'male', 9, 'Elif Yılmaz'],
    ['Freya Lind', 'female', 8, 'Karin Lind'],
    ['George Amankwah', 'male', 8, 'Esi Amankwah', { medical: { conditions: 'Eczema on the arms' } }],
    ['Imogen Shaw', 'female', 9, 'Martin Shaw', { medical: { allergies: ['Wasp stings'] } }],
    ['Kit Lawson', 'male', 9, 'Dan Lawson'],
    ['Lily Chen', 'female', 9, 'Wen Chen'],
    ['Alexandria Featherstonehaugh-Cholmondeley', 'female', 13, 'Victoria Featherstonehaugh'],
    ['Mateo García', 'male', 13, 'Lucía García'],
    ['Nia Campbell', 'female', 13, 'Denise Campbell', { medical: { allergies: ['Tree nuts'] } }],
    ['Oscar Novák', 'male', 13, 'Petra Nováková'],
    ['Poppy Ellis', 'female', 13, 'Sarah Ellis', { medical: { conditions: 'Coeliac', dietary: 'Gluten free' } }],
    ['Rohan Singh', 'male', 13, 'Harpreet Singh'],
    ['Sofia Petrenko', 'female', 12, 'Olena Petrenko', { withholdsPhotos: true }],
    ['Toby Marsh', 'male', 13, 'Claire Marsh', { medical: { allergies: ['Shellfish'] } }],
    ['Uma Rao', 'female', 13, 'Kavita Rao', { medical: { dietary: 'Vegetarian' } }],
    ['Will Hughes', 'male', 12, 'Gareth Hughes'],
    ['Yasmin Wells', 'female', 10, 'Nadia Wells'],
    ['Zac Young', 'male', 10, 'Kirsty Young'],
    ['Erin Zielinski', 'female', 9, 'Marek Zielinski', { medical: null }],
  ],
  open: [
    ['Theo Okafor', 'male', 9, 'Amara Okafor', { medical: null }],
    ['Ana Silva', 'female', 11, 'Marta Silva'],
    ['Jack Wu', 'male', 9, 'Mei Wu', { medical: { allergies: ['Peanuts', 'Tree nuts'] } }],
    ['Luca Bruno', 'male', 10, 'Gia Bruno'],
    ['Max Vogel', 'male', 13, 'Jonas Vogel', { medical: null }],
    ['Omar Said', 'male', 9, 'Leila Said', { medical: { dietary: 'Halal' }, withholdsPhotos: true }],
    ['Edie Walsh', 'female', 10, 'Fiona Walsh', { outcome: 'cancelled' }],
    ['Cleo Baptiste', 'female', 11, 'Renée Baptiste', { medical: { allergies: ['Latex'] } }],
    ['Nell Archer', 'female', 10, 'Kate Archer'],
    ['Robin Archer', 'other', 12, 'Kate Archer'],
    ['Harvey Dunn', 'male', 12, 'Steve Dunn', { outcome: 'cancelled' }],
    ['Priti Shah', 'female', 12, 'Meera Shah'],
    ['Isla Grant', 'female', 12, 'Neil Grant', { outcome: 'submitted' }],
    ['Rosa Díaz', 'female', 8, 'Inés Díaz', { outcome: 'submitted', medical: null }],
    ['Sid Brooks', 'male', 7, 'Gemma Brooks', { outcome: 'submitted' }],
    ['Wren Ellis', 'female', 10, 'Sarah Ellis', { outcome: 'submitted', medical: { allergies: ['Eggs'] } }],
  ],
  full: [
    ['Arthur Penrose', 'male', 12, 'Jenna Penrose'],
    ['Cara Doyle', 'female', 13, 'Maeve Doyle', { medical: { allergies: ['Fish'] } }],
    ['Ewan Baird', 'male', 11, 'Alistair Baird'],
    ['Greta Olsen', 'female', 12, 'Ingrid Olsen'],
    ['Hugo Laurent', 'male', 13, 'Élodie Laurent'],
    ['Ivy Osei', 'female', 11, 'Akua Osei'],
    ['Jude Kaplan', 'male', 12, 'Naomi Kaplan'],
    ['Keira Moss', 'female', 12, 'Donna Moss'],
    ['Milo Jensen', 'male', 11, 'Freja Jensen'],
    ['Orla Quinn', 'female', 12, 'Aoife Quinn'],
    ['Sami Haddad', 'male', 13, 'Rania Haddad', { medical: null }],
  ],
} satisfies Partial<Record<keyof typeof DEMO_SESSION_IDS, DemoChild[]>>;
