import type { CsvField, CsvKind } from '@/types/csv';

type FieldDefinition = {
  field: CsvField;
  /** The header that an export writes. */
  label: string;
  /** Other recognized headers, in descending priority. */
  aliases?: readonly string[];
  isRequired?: boolean;
  valueType?: 'date' | 'money';
};

export type CsvFormat = {
  fields: readonly FieldDefinition[];
  /** The field that has a value in every data row and none in a total row. */
  keyField: CsvField;
};

const UNIT_ALIASES = ['Unit no', 'Unit number', 'Room', 'Room no', 'Room number', '号室', '部屋番号', '部屋'];

const BUILDING_FIELD: FieldDefinition = {
  field: 'buildingName',
  label: 'Building',
  aliases: ['Building name', 'Property', 'Property name', '物件', '物件名', '建物', '建物名'],
};

export const CSV_FORMATS: Record<CsvKind, CsvFormat> = {
  events: {
    keyField: 'date',
    fields: [
      {
        field: 'date',
        label: 'Date',
        aliases: ['日付', '実施日', '施工日', '年月日'],
        isRequired: true,
        valueType: 'date',
      },
      {
        field: 'title',
        label: 'Title',
        aliases: ['Description', 'Work', '件名', '内容', '工事内容', '修繕内容', '摘要'],
        isRequired: true,
      },
      { field: 'cost', label: 'Cost', aliases: ['Amount', '金額', '費用'], valueType: 'money' },
      {
        field: 'counterpart',
        label: 'Counterpart',
        aliases: ['Contractor', 'Vendor', '業者', '業者名', '施工会社'],
      },
      BUILDING_FIELD,
      { field: 'unitLabel', label: 'Unit', aliases: UNIT_ALIASES },
      { field: 'equipmentName', label: 'Equipment' },
      { field: 'type', label: 'Type' },
      { field: 'status', label: 'Status' },
      { field: 'costCategory', label: 'Category' },
      { field: 'isReplacement', label: 'Replacement' },
      { field: 'notes', label: 'Notes', aliases: ['Note', 'Memo', 'Remarks', '備考', 'メモ'] },
    ],
  },
  rentRoll: {
    keyField: 'label',
    fields: [
      BUILDING_FIELD,
      { field: 'label', label: 'Unit', aliases: UNIT_ALIASES, isRequired: true },
      { field: 'layout', label: 'Layout', aliases: ['Floor plan', '間取り', '間取'] },
      { field: 'areaM2', label: 'Area', aliases: ['面積', '専有面積'] },
      {
        field: 'tenantName',
        label: 'Tenant',
        aliases: ['Tenant name', '入居者', '入居者名', '契約者', '契約者名', '賃借人', '氏名'],
      },
      {
        field: 'startDate',
        label: 'Move-in date',
        aliases: ['Move-in', 'Start date', 'Lease start', '入居日', '入居年月日', '契約開始日'],
        valueType: 'date',
      },
      {
        field: 'endDate',
        label: 'Move-out date',
        aliases: ['Move-out', '退去日', '退去予定日'],
        valueType: 'date',
      },
      {
        field: 'rent',
        label: 'Rent',
        aliases: ['Monthly rent', '家賃', '賃料', '月額賃料'],
        isRequired: true,
        valueType: 'money',
      },
      { field: 'commonFee', label: 'Common fee', aliases: ['共益費', '管理費'], valueType: 'money' },
      { field: 'deposit', label: 'Deposit', aliases: ['敷金'], valueType: 'money' },
      { field: 'standardRent', label: 'Standard rent', aliases: ['募集賃料'], valueType: 'money' },
    ],
  },
};

export function findFieldDefinition(
  { fields }: CsvFormat,
  field: string | null,
): FieldDefinition | undefined {
  return fields.find((definition) => definition.field === field);
}

export function getFieldLabel(format: CsvFormat, field: string): string {
  return findFieldDefinition(format, field)?.label ?? field;
}
