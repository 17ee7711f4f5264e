import type { FloorCovering, RolloutStatus } from '@ronde/rules';

export interface FloorPlan {
  floor: string;
  /** Rooms are numbered from this and their place in the list: 3 gives 301, 302… */
  prefix: string;
  rooms: [name: string, covering: FloorCovering][];
  noSignal?: boolean;
  rolloutStatus?: RolloutStatus;
  /** How many of its rooms have a sticker so far. All, if left out. */
  tagged?: number;
}

export interface BuildingPlan {
  name: string;
  address: string;
  floors: FloorPlan[];
}

type Rooms = FloorPlan['rooms'];

const laidWith =
  (covering: FloorCovering) =>
  (...names: string[]): Rooms =>
    names.map((name) => [name, covering]);
const carpet = laidWith('carpet');
const tile = laidWith('tile');
const vinyl = laidWith('vinyl');
const concrete = laidWith('concrete');
const wood = laidWith('wood');
const outdoor = laidWith('outdoor');
const washrooms = tile('Women’s washroom', 'Men’s washroom');

function floor(name: string, prefix: string, ...rooms: Rooms[]): FloorPlan {
  return { floor: name, prefix, rooms: rooms.flat() };
}

function offices(level: string, boardroom: string, department: string): FloorPlan {
  return floor(
    level,
    level,
    tile('Elevator lobby'),
    carpet(
      'Reception',
      `Boardroom ${boardroom}`,
      department,
      'Open office east',
      'Open office west',
    ),
    vinyl('Kitchenette', 'Copy room'),
    washrooms,
  );
}

const tower: BuildingPlan = {
  name: 'Tour Viger',
  address: '480, avenue Viger Ouest, Montréal',
  floors: [
    {
      ...floor(
        'B1',
        'B',
        concrete('Loading dock', 'Recycling room', 'Bicycle room', 'Archives'),
        tile('Locker room', 'Showers'),
      ),
      noSignal: true,
    },
    floor(
      '1',
      '1',
      outdoor('Front steps'),
      tile('Main lobby', 'Security desk', 'Café'),
      vinyl('Mail room'),
      carpet('Conference centre'),
      washrooms,
    ),
    offices('2', 'Saguenay', 'Accounting'),
    offices('3', 'Richelieu', 'Legal library'),
    offices('4', 'Outaouais', 'Design studio'),
    offices('5', 'Matapédia', 'Call centre'),
    { ...offices('6', 'Chaudière', 'Executive offices'), rolloutStatus: 'planned', tagged: 4 },
  ],
};

const clinic: BuildingPlan = {
  name: 'Clinique du Parc',
  address: '5210, avenue du Parc, Montréal',
  floors: [
    {
      ...floor(
        'B1',
        'S',
        concrete('Biomedical waste', 'Linen store', 'Medical records'),
        vinyl('Staff lockers'),
      ),
      noSignal: true,
    },
    floor(
      '1',
      '1',
      outdoor('Ambulance bay'),
      tile('Entrance hall'),
      vinyl(
        'Waiting room',
        'Triage',
        'Exam room 1',
        'Exam room 2',
        'Exam room 3',
        'Blood tests',
        'Pharmacy',
      ),
      washrooms,
    ),
    floor(
      '2',
      '2',
      vinyl(
        'Nurses’ station',
        'X-ray',
        'Ultrasound',
        'Minor surgery',
        'Recovery room',
        'Sterilisation',
        'Paediatrics',
        'Play corner',
      ),
      washrooms,
    ),
    floor(
      '3',
      '3',
      wood('Physiotherapy gym'),
      vinyl('Treatment room 1', 'Treatment room 2', 'Staff kitchen'),
      carpet('Counselling', 'Administration', 'Doctors’ lounge'),
      washrooms,
    ),
  ],
};

const college: BuildingPlan = {
  name: 'Collège des Érables',
  address: '2750, rue Masson, Montréal',
  floors: [
    {
      ...floor(
        'B1',
        'G-0',
        wood('Gymnasium', 'Dance studio'),
        tile('Changing room A', 'Changing room B'),
        vinyl('Weight room'),
        concrete('Equipment store'),
      ),
      noSignal: true,
    },
    floor(
      '1',
      'A-1',
      outdoor('Courtyard'),
      tile('Atrium', 'Cafeteria', 'Kitchen'),
      wood('Auditorium'),
      carpet('Registrar', 'Student services', 'Library'),
      vinyl('Infirmary'),
      washrooms,
    ),
    floor(
      '2',
      'A-2',
      vinyl(
        'Mathematics',
        'French',
        'English',
        'History',
        'Chemistry lab',
        'Biology lab',
        'Computer lab',
      ),
      carpet('Teachers’ room', 'Study hall'),
      washrooms,
    ),
    floor(
      '3',
      'A-3',
      vinyl('Art studio', 'Philosophy', 'Geography', 'Language lab'),
      wood('Music room'),
      carpet('Student radio'),
      washrooms,
    ),
    {
      ...floor(
        '4',
        'A-4',
        vinyl('Robotics lab', 'Workshop', 'Seminar room 1', 'Seminar room 2'),
        concrete('Greenhouse'),
        outdoor('Roof terrace'),
        washrooms,
      ),
      rolloutStatus: 'planned',
      tagged: 0,
    },
  ],
};

export const BUILDING_PLANS = { tower, clinic, college };
