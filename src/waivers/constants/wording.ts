import { SERVICES } from '@/constants/trade';
import type { Clause, Template, Waiver } from '@/storage';

export const STANDARD_CLAUSES: Clause[] = [
  {
    key: 'aluminum-oxidation',
    title: 'Aluminum oxidation',
    body: 'Sun leaves a chalky film on older aluminum and vinyl. Dirt hides it, so siding, trim and gutters may look patchy or streaked once clean.',
    enabled: true,
    services: ['house', 'roof', 'gutters', 'windows', 'commercial'],
  },
  {
    key: 'failing-coatings',
    title: 'Failing coatings',
    body: 'Paint, stain or sealer that is already loose, cracked or worn may lift even in a gentle wash. Recoating it is not part of this job.',
    enabled: true,
    services: ['house', 'driveway', 'deck', 'gutters', 'commercial'],
  },
  {
    key: 'grain-raise',
    title: 'Grain raise',
    body: 'Weathered wood can turn fuzzy and dry to an uneven color once its gray layer is washed off. Sanding is a separate job.',
    enabled: true,
    services: ['deck'],
  },
  {
    key: 'failed-seals',
    title: 'Failed seals',
    body: 'I will close all windows, doors and skylights. Seals that have already failed can let water in or leave fog between the panes.',
    enabled: true,
    services: ['house', 'roof', 'windows', 'commercial'],
  },
  {
    key: 'exterior-electrical',
    title: 'Exterior electrical',
    body: 'Outlets, lights and cameras that are uncovered or poorly sealed can let water in. I will point them out and switch off their power before work starts.',
    enabled: true,
    services: [...SERVICES],
  },
  {
    key: 'plants',
    title: 'Plants',
    body: 'The crew wets and rinses plants near the work. Some leaves may still brown. I will point out ponds and anything grown to eat.',
    enabled: true,
    services: SERVICES.filter(service => service !== 'windows'),
  },
  {
    key: 'old-stains',
    title: 'Old stains',
    body: 'Rust, oil, artillery fungus and gutter stripes can sit below the surface. Washing may lighten them without removing them.',
    enabled: true,
    services: [...SERVICES],
  },
  {
    key: 'access-and-pets',
    title: 'Access and pets',
    body: 'I will unlock gates, move vehicles and keep pets and children indoors. Areas the crew cannot reach are left out.',
    enabled: true,
    services: [...SERVICES],
  },
  {
    key: 'water-supply',
    title: 'Water supply',
    body: 'The crew may use a working outdoor spigot. A well can run low, so if the property is on one, I will say so before work starts.',
    enabled: true,
    services: [...SERVICES],
  },
  {
    key: 'roof-soft-wash',
    title: 'Roof soft wash',
    body: 'The roof is cleaned at low pressure. Shingles that had already lost granules may show it once clean. Treated moss fades over weeks or months.',
    enabled: true,
    services: ['roof'],
  },
  {
    key: 'concrete-and-pavers',
    title: 'Concrete and pavers',
    body: 'New or weak concrete can etch at normal pressure. Sand can wash out of paver joints, and white mineral marks (efflorescence) can appear as they dry.',
    enabled: true,
    services: ['driveway', 'commercial'],
  },
  {
    key: 'commercial-premises',
    title: 'Commercial premises',
    body: 'I have the authority to sign for this property. I will tell tenants, help keep pedestrians clear of the work and point out storm drains.',
    enabled: true,
    services: ['commercial'],
  },
  {
    key: 'fleet-surfaces',
    title: 'Fleet surfaces',
    body: 'Loose decals and chipped paint can lift further in a wash, and polished metal can dull. I will point these out on each vehicle.',
    enabled: false,
    services: ['commercial'],
  },
];

/** Its id is fixed, so that jobs can name it before the templates have ever been saved. */
export const STANDARD_TEMPLATE: Template = {
  id: '5d0c7a52-3b1e-4f6a-9c47-0a5f0d1e7b13',
  name: 'Standard waiver',
  clauses: STANDARD_CLAUSES,
};

export const STATEMENTS: Waiver['statements'] = {
  photosSeen: 'I have seen the pre-wash photos and the damage marked on them.',
  noPhotos: 'I understand that no pre-wash photos could be taken, for the reasons listed.',
  consent: 'I agree to initial and sign this waiver electronically.',
};
