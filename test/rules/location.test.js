import fc from 'fast-check';
import {
  findNearestPlace,
  getVisitPlaces,
  isTooFar,
} from '../../rules/location.js';

const anyPoint = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
const unpinnedAddress = { lat: null, lng: null };

test('a fix at any one of the places is not too far', () => {
  fc.assert(
    fc.property(anyPoint, fc.array(anyPoint), (fix, otherPlaces) => {
      expect(isTooFar(findNearestPlace(fix, [...otherPlaces, fix]))).toBe(
        false,
      );
    }),
  );
});

test('a hundredth of a degree of latitude is about 1.1 km', () => {
  const nearest = findNearestPlace({ lat: 40, lng: -83 }, [
    { lat: 40.01, lng: -83 },
  ]);
  expect(Math.abs(nearest.distanceM - 1110)).toBeLessThan(5);
});

test('a place without coordinates is never the nearest', () => {
  expect(findNearestPlace({ lat: 0, lng: 0 }, [unpinnedAddress])).toBeNull();
});

test('a distant site counts only if the assignment names it', () => {
  const site = { id: 'site', address: { lat: 41, lng: -83 } };
  const visit = {
    fix: { lat: 40, lng: -83 },
    client: { addresses: [] },
    sites: [site],
  };
  expect(getVisitPlaces(visit)).toEqual([]);
  expect(getVisitPlaces({ ...visit, siteId: site.id })).toEqual([site.address]);
});
