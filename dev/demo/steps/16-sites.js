import { NEIGHBORHOOD_CENTER } from '../clientProfiles.js';

const createAddress = (line1, zip, northDegrees) => ({
  line1,
  city: 'Columbus',
  state: 'OH',
  zip,
  lat: Number((NEIGHBORHOOD_CENTER.lat + northDegrees).toFixed(4)),
  lng: NEIGHBORHOOD_CENTER.lng,
});

/** Adds `demo.sites`: `dayProgram` and `groupHome`. */
export default async function seedSites(demo) {
  const { admin } = demo.users;
  demo.sites = {
    dayProgram: await admin.ok.post('/sites', {
      name: 'Maple Day Center',
      address: createAddress('500 Maple Street', '43215', 0.0035),
    }),
    groupHome: await admin.ok.post('/sites', {
      name: 'Birch House',
      address: createAddress('81 Birch Lane', '43201', 0.05),
    }),
  };
}
