import { parseRentRoll } from './csv-text';

test('reads a unit with its tenancy under Japanese headers', () => {
  const { rows } = parseRentRoll(
    '号室,間取り,専有面積(㎡),家賃,共益費,敷金,入居日,契約者\n101,1K,25.5㎡,6.2万円,3000,なし,R6.4.1,青葉商店',
  );

  expect(rows).toMatchObject([
    {
      unit: { label: '101', layout: '1K', areaM2: 25.5, standardRent: 62_000 },
      moveIn: {
        startDate: '2024-04-01',
        endDate: null,
        rent: 62_000,
        commonFee: 3000,
        deposit: 0,
        tenantName: '青葉商店',
      },
    },
  ]);
});

test.each(['', '-', '空室', 'Vacant'])('reads an undated row with the tenant %j as vacant', (tenant) => {
  expect(parseRentRoll(`Unit,Rent,Tenant,Move-in date\n101,60000,${tenant},`).rows).toMatchObject([
    { moveIn: null },
  ]);
});

test('reads the standard rent separately from the rent', () => {
  const { rows } = parseRentRoll('Unit,Rent,Standard rent,Move-in date\n101,58000,60000,2024-04-01');

  expect(rows).toMatchObject([{ unit: { standardRent: 60_000 }, moveIn: { rent: 58_000 } }]);
});

test('skips a total row that has a count in the unit column', () => {
  expect(parseRentRoll('No,Unit,Rent\n合計,8戸,480000').skippedRows).toMatchObject([{ reason: 'total' }]);
});

test.each([
  ['a tenant without a date', 'Unit,Rent,Tenant\n101,60000,Aoba', 'Move-in date'],
  ['a vacant unit with a move-in date', 'Unit,Rent,Tenant,Move-in\n101,60000,空室,2024-04-01', 'Move-in'],
  [
    'a move-out before the move-in',
    'Unit,Rent,Move-in,Move-out\n101,60000,2024-04-01,2024-03-31',
    'Move-out',
  ],
  ['a missing rent', 'Unit,Rent\n101,', 'Rent'],
  ['an annual rent', 'Unit,Rent (annual)\n101,720000', 'Rent (annual)'],
  ['a missing label', 'Unit,Rent\n,60000', 'Unit'],
  ['an area in tsubo', 'Unit,Rent,面積(坪)\n101,60000,7.7', '面積(坪)'],
])('reports %s', (_cause, text, column) => {
  expect(parseRentRoll(text)).toMatchObject({ rows: [], errors: [{ rowNumber: 2, column }] });
});

test('prefers the area column in square metres to one in tsubo', () => {
  expect(parseRentRoll('号室,面積(坪),面積(㎡),家賃\n101,7.71,25.5,60000').rows).toMatchObject([
    { unit: { areaM2: 25.5 } },
  ]);
});
