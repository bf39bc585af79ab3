import { CHILD_FIELDS, type ImportChoices, type ImportField } from './schemas';

/** A parent's field can fill several columns, one per guardian. Any other field fills at most one. */
export function isSingleColumnField(field: ImportField): boolean {
  return field === 'contactType' || CHILD_FIELDS.some((childField) => childField === field);
}

/** Applies `later` over `earlier`. A column choice replaces those that it contradicts. */
export function mergeChoices(earlier: ImportChoices, later: ImportChoices): ImportChoices {
  const laterColumns = later.columns ?? [];
  const keptColumns = (earlier.columns ?? []).filter(
    ({ index, field }) =>
      !laterColumns.some((choice) => choice.index === index || (choice.field === field && isSingleColumnField(field))),
  );
  return { ...earlier, ...later, columns: [...keptColumns, ...laterColumns] };
}
