import { listDifferences, mergeConflict } from '../../../src/store/queue/conflicts';

function buildConflict(kind, base, localChanges, serverChanges) {
  const local = { ...base, ...localChanges };
  return { kind, base, local, input: local, server: { ...base, ...serverChanges } };
}

const site = { name: 'Silo', address: 'Vienne', heightM: 30, lat: 45, lng: 4 };

it('proposes for each field the side that changed it', () => {
  const conflict = buildConflict('site', site, { name: 'Grain silo' }, { heightM: 32 });

  expect(listDifferences(conflict)).toEqual([
    { name: 'name', defaultSide: 'local', isChangedOnBothSides: false },
    { name: 'heightM', defaultSide: 'server', isChangedOnBothSides: false },
  ]);
});

it('flags a field that both sides changed', () => {
  const conflict = buildConflict('site', site, { heightM: 31 }, { heightM: 32 });

  expect(listDifferences(conflict)).toEqual([
    { name: 'heightM', defaultSide: 'local', isChangedOnBothSides: true },
  ]);
});

it('never mixes the latitude of one side with the longitude of the other', () => {
  const conflict = buildConflict('site', site, { lat: 46 }, { lng: 5 });

  expect(listDifferences(conflict)).toHaveLength(1);
  expect(mergeConflict(conflict, ['lat'])).toMatchObject({ lat: 45, lng: 5 });
});

it('clears a field when the server’s empty value is chosen', () => {
  const conflict = buildConflict('site', site, {}, { heightM: undefined });

  expect(mergeConflict(conflict, ['heightM']).heightM).toBeUndefined();
});

it('merges an inspection item by item', () => {
  const localItem = { key: 'rod_head', verdict: 'ok' };
  const serverItem = { key: 'counter', value: 4 };
  const conflict = buildConflict(
    'inspection',
    { items: [] },
    { items: [localItem] },
    { items: [serverItem] },
  );

  expect(mergeConflict(conflict, ['counter'])).toStrictEqual({ items: [localItem, serverItem] });
});
