/** Pins and backups hold ids made from these places, so add a new type only at the end. */
const BUILT_IN = [
  ['Peeling paint', 'format-paint'],
  ['Rotted wood', 'fence'],
  ['Cracked glass', 'image-broken-variant'],
  ['Torn screens', 'grid-off'],
  ['Exposed lighting', 'lightbulb-alert'],
  ['Uncovered outlets', 'power-socket-us'],
  ['Oxidized aluminum', 'texture-box'],
  ['Artillery fungus', 'dots-hexagon'],
  ['Faded or chalky vinyl', 'gradient-horizontal'],
  ['Cracked or loose siding', 'land-rows-horizontal'],
  ['Fogged window', 'weather-fog'],
  ['Failed caulk', 'water-alert'],
  ['Cracked stucco or mortar', 'wall'],
  ['Cracked concrete', 'road-variant'],
  ['Loose pavers', 'view-dashboard'],
  ['Damaged shingles', 'home-roof'],
  ['Dented or loose gutters', 'pipe-disconnected'],
  ['Existing stain', 'liquid-spot'],
  ['Stressed plants', 'sprout'],
] as const;

export const BUILT_IN_TYPES = BUILT_IN.map(([label, icon], place) => ({
  id: `00000000-0000-4000-8000-${String(place + 1).padStart(12, '0')}`,
  label,
  icon,
}));
