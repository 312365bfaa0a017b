import { parseEvents } from './csv-text';

test('defaults to a done repair', () => {
  expect(parseEvents('Date,Title\n45017,Pump').rows).toEqual([
    {
      rowNumber: 2,
      date: '2023-04-01',
      title: 'Pump',
      type: 'repair',
      status: 'done',
      cost: null,
      costCategory: null,
      counterpart: null,
      isReplacement: false,
      notes: null,
      buildingName: null,
      unitLabel: null,
      equipmentName: null,
    },
  ]);
});

test('reads Japanese headers', () => {
  const { rows } = parseEvents(
    '物件名,施工日,部屋番号,修繕内容,費用,施工会社,備考\n桜荘,R8.4.1,101,鍵交換,8000,桜ロック,至急',
  );

  expect(rows).toMatchObject([
    {
      buildingName: '桜荘',
      date: '2026-04-01',
      unitLabel: '101',
      title: '鍵交換',
      cost: 8000,
      counterpart: '桜ロック',
      notes: '至急',
    },
  ]);
});

test('keeps the full text of a title over 80 code points in the notes', () => {
  const { rows } = parseEvents(`Date,Title\n2026-04-01,${'𠮷'.repeat(81)}`);

  expect(rows).toMatchObject([{ title: `${'𠮷'.repeat(79)}…`, notes: `Full title: ${'𠮷'.repeat(81)}` }]);
});

test.each(['101.00', '="101"'])('reads the unit %s as 101', (unitCell) => {
  expect(parseEvents(`Date,Title,Unit\n2026-04-01,Pump,${unitCell}`).rows).toMatchObject([
    { unitLabel: '101' },
  ]);
});

test.each(['', '2019', '2026-02-30', '4/1/26', '1899-12-31', '2028-01-09'])(
  'reports the date %j',
  (value) => {
    expect(parseEvents(`日付,Title\n${value},Pump`).errors).toMatchObject([
      { rowNumber: 2, column: '日付', value },
    ]);
  },
);

test.each([
  ['Cost', '-500'],
  ['Cost', '62.000'],
  ['Cost', '100000000001'],
  ['Type', 'Plumbing'],
  ['Type', 'Move-in'],
  ['Type', 'move_out'],
  ['Type', 'Rent change'],
  ['Status', 'Pending'],
  ['Vendor', 'x'.repeat(81)],
])('reports the %s %j by row, column and value', (column, value) => {
  expect(parseEvents(`Date,Title,${column}\n2026-04-01,Pump,${value}`)).toMatchObject({
    rows: [],
    errors: [{ rowNumber: 2, column, value }],
  });
});

test('reads the rows after an invalid one', () => {
  expect(parseEvents('Date,Title\nsoon,Pump\n2026-04-01,Keys').rows).toMatchObject([{ title: 'Keys' }]);
});
