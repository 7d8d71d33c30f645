import type {Model, Query} from '@nozbe/watermelondb';
import {useEffect, useState} from 'react';

/** A query's rows as plain values, kept current. Both arguments must be stable. */
export function useRows<Row extends Model, Value>(
  query: Query<Row>,
  asValue: (row: Row) => Value,
): Value[] | undefined {
  const [values, setValues] = useState<Value[]>();
  useEffect(() => {
    const columns = Object.keys(query.collection.schema.columns);
    const subscription = query
      .observeWithColumns(columns)
      .subscribe(rows => setValues(rows.map(asValue)));
    return () => subscription.unsubscribe();
  }, [query, asValue]);
  return values;
}
