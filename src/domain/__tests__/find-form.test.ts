import { buildFind } from '../../../test/support/records';
import { createFindFormValues, findFormSchema } from '../find-form';

const VALID_VALUES = createFindFormValues(null, { speciesId: 'bufo-bufo' });

function listInvalidFields(changes) {
  const result = findFormSchema.safeParse({ ...VALID_VALUES, ...changes });
  return result.error?.issues.map(({ path }) => path[0]) ?? [];
}

describe('findFormSchema', () => {
  it.each([1, 9999])('accepts abundance %s', (abundance) => {
    expect(listInvalidFields({ abundance })).toEqual([]);
  });

  it.each([null, 0, -1, 10_000, 1.5])('rejects abundance %s', (abundance) => {
    expect(listInvalidFields({ abundance })).toEqual(['abundance']);
  });

  it('reports a missing species together with an invalid abundance', () => {
    expect(listInvalidFields({ speciesId: '', abundance: null })).toEqual([
      'speciesId',
      'abundance',
    ]);
  });

  it('stores blank notes as null', () => {
    expect(findFormSchema.parse({ ...VALID_VALUES, notes: ' \n\u0000' }).notes).toBeNull();
  });
});

describe('createFindFormValues', () => {
  it('starts from the defaults', () => {
    expect(createFindFormValues(null, {})).toEqual({
      speciesId: '',
      identification: 'certain',
      stage: 'unknown',
      sex: 'unknown',
      dataType: 'observation',
      method: 'visual',
      habitat: 'other',
      waterBody: 'none',
      abundance: 1,
      notes: '',
    });
  });

  it('carries over only method, habitat and water body', () => {
    const carriedFields = { method: 'net', habitat: 'forest', waterBody: 'pond' };
    const previousFind = buildFind({ ...carriedFields, sex: 'male', abundance: 9, notes: 'Old' });
    expect(createFindFormValues(previousFind, {})).toEqual({
      ...createFindFormValues(null, {}),
      ...carriedFields,
    });
  });

  it('applies a prefill', () => {
    const prefill = { speciesId: 'rana-sp', identification: 'genus', stage: 'egg' };
    expect(createFindFormValues(null, prefill)).toMatchObject(prefill);
  });

  it.each([
    { speciesId: 'unknown' },
    { speciesId: 'rana-sp', identification: 'certain' },
    { speciesId: 'bufo-bufo', stage: 'tadpole' },
  ])('ignores the invalid prefill %j', (prefill) => {
    expect(createFindFormValues(null, prefill)).toEqual(createFindFormValues(null, {}));
  });
});
