import { getTableConfig } from 'drizzle-orm/sqlite-core';
import * as schema from '@/db/schema';
import { createId } from '@/lib/createId';
import type { SqlConnection, SqlValue } from '@/platform/sqlite/types';

const BLOB_COLUMN_NAMES = Object.values(schema)
  .flatMap((table) => getTableConfig(table).columns)
  .filter((column) => column.getSQLType() === 'blob')
  .map(({ name }) => name);
const BLOB_COLUMN_PATTERN = new RegExp(`("\\w+"\\.)?"(${BLOB_COLUMN_NAMES.join('|')})"`, 'g');
/** Random, so that no stored text starts with it. */
const HEX_PREFIX = createId();

function decodeValue(value: SqlValue): SqlValue {
  if (typeof value !== 'string' || !value.startsWith(HEX_PREFIX)) return value;
  const hex = value.slice(HEX_PREFIX.length);
  return new Uint8Array(hex.length / 2).map((_, index) =>
    parseInt(hex.slice(2 * index, 2 * index + 2), 16),
  );
}

/**
 * expo-sqlite's browser build returns a BLOB as a view of memory that the next row overwrites.
 * Text is copied, so this connection selects each BLOB as hexadecimal text.
 */
export function withCopiedBlobs(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async queryRows(sql, params) {
      const hexSql = sql.startsWith('select')
        ? sql.replace(BLOB_COLUMN_PATTERN, `'${HEX_PREFIX}' || nullif(hex($&), '')`)
        : sql;
      const rows = await connection.queryRows(hexSql, params);
      return hexSql === sql ? rows : rows.map((row) => row.map(decodeValue));
    },
  };
}
