import type { TypedEntry } from '@/chemicals';
import type { Service, StopKind, Surface } from '@/constants/trade';
import type { Job } from '@/storage';

type SampleChemicalEntry = Pick<
  TypedEntry,
  'product' | 'concentration' | 'partsWater' | 'surface' | 'method' | 'dwell'
> & { liters: string };

export interface SampleJob {
  customerName: string;
  site: string;
  services: Service[];
  surfaces: Surface[];
  status: Job['status'];
  hoursAgo: number;
  /** The scene photographed at the `front` stop. */
  frontScene: StopKind;
  noAccessReasons: Partial<Record<StopKind, string>>;
  chemicalEntries?: SampleChemicalEntry[];
}

const HYPOCHLORITE = { product: 'Sodium hypochlorite', concentration: '12.5', dwell: '10' };

/** One in each status, oldest first. */
export const SAMPLE_JOBS: SampleJob[] = [
  {
    customerName: 'Lakeview rental',
    site: '905 Shore Road',
    services: ['deck'],
    surfaces: ['wood'],
    status: 'absent',
    hoursAgo: 50,
    frontScene: 'deck',
    noAccessReasons: { right: 'Locked gate', left: 'Overgrown' },
    chemicalEntries: [
      {
        product: 'Oxalic acid',
        concentration: '10',
        partsWater: '4',
        surface: 'Wood',
        method: 'pump-up',
        dwell: '15',
        liters: '15',
      },
    ],
  },
  {
    customerName: 'Alder residence',
    site: '418 Alder Court',
    services: ['house', 'gutters'],
    surfaces: ['vinyl', 'brick'],
    status: 'signed',
    hoursAgo: 26,
    frontScene: 'front',
    noAccessReasons: { right: 'Locked gate' },
    chemicalEntries: [
      { ...HYPOCHLORITE, partsWater: '10', surface: 'Vinyl', method: 'downstream', liters: '120' },
      {
        product: 'Degreaser',
        concentration: '5',
        partsWater: '4',
        surface: 'Aluminum',
        method: 'brush',
        dwell: '3',
        liters: '40',
      },
    ],
  },
  {
    customerName: 'Birch residence',
    site: '77 Birch Lane',
    services: ['driveway'],
    surfaces: ['concrete'],
    status: 'signing',
    hoursAgo: 3,
    frontScene: 'driveway',
    noAccessReasons: { back: 'Dog in yard', left: 'Vehicle in the way' },
  },
  {
    customerName: 'Corner Bakery',
    site: '12 Market Street',
    services: ['windows'],
    surfaces: ['brick'],
    status: 'walked',
    hoursAgo: 2,
    frontScene: 'commercial',
    noAccessReasons: { right: 'Shared wall', back: 'Locked gate', left: 'Shared wall' },
  },
  {
    customerName: 'Cedar Hill HOA',
    site: '2 Cedar Hill Drive',
    services: ['house', 'roof'],
    surfaces: ['fiber cement'],
    status: 'draft',
    hoursAgo: 1,
    frontScene: 'front',
    noAccessReasons: { right: 'Locked gate' },
  },
];

/** `x` and `y` are fractions of the square scene. */
export interface SamplePin {
  label: string;
  x: number;
  y: number;
  note: string;
}

export const PINS_BY_SCENE: Partial<Record<StopKind, SamplePin[]>> = {
  front: [
    { label: 'Cracked glass', x: 0.72, y: 0.598, note: 'Lower right window, top pane' },
    { label: 'Peeling paint', x: 0.388, y: 0.538, note: 'Above the porch, about a foot wide' },
    { label: 'Rotted wood', x: 0.29, y: 0.678, note: 'Sill is soft in the middle' },
  ],
  right: [{ label: 'Artillery fungus', x: 0.47, y: 0.68, note: 'Specks beside the mulch bed' }],
  back: [{ label: 'Uncovered outlets', x: 0.69, y: 0.682, note: 'Right of the patio door' }],
  gutters: [{ label: 'Dented or loose gutters', x: 0.493, y: 0.43, note: 'Seam has opened' }],
  commercial: [{ label: 'Cracked glass', x: 0.72, y: 0.638, note: 'Right display window' }],
  deck: [{ label: 'Rotted wood', x: 0.617, y: 0.763, note: 'Three boards, soft underfoot' }],
  driveway: [
    { label: 'Cracked concrete', x: 0.57, y: 0.785, note: 'Runs from the center joint' },
    { label: 'Existing stain', x: 0.377, y: 0.652, note: 'Oil, may not lift' },
  ],
};
