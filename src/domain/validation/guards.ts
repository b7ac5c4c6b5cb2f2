/** Shape checks for data that is validated 100,000 times at launch, where a schema library is too slow. */
export type Guard = (value: unknown) => boolean;

/** One guard for each field of `Shape`, so that a new field does not compile without one. */
export type FieldGuards<Shape> = Record<keyof Shape, Guard>;

export const isString: Guard = (value) => typeof value === 'string';
export const isNumber: Guard = (value) => typeof value === 'number';
export const isBoolean: Guard = (value) => typeof value === 'boolean';
export const isCount: Guard = (value) => Number.isSafeInteger(value) && (value as number) >= 0;

export function isIntegerUpTo(value: unknown, max: number): boolean {
    return typeof value === 'number' && value >= 0 && value <= max && value % 1 === 0;
}

export function isRecord(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isNullOr(guard: Guard): Guard {
    return (value) => value === null || guard(value);
}

export function isOneOf(values: readonly unknown[]): Guard {
    return (value) => values.includes(value);
}

export function isArrayOf(guard: Guard): Guard {
    return (value) => Array.isArray(value) && value.every(guard);
}

export function hasFields<Shape>(fieldGuards: FieldGuards<Shape>): Guard {
    const fields = Object.entries<Guard>(fieldGuards).map(([name, guard]) => ({ name, guard }));
    return (value) => isRecord(value) && fields.every(({ name, guard }) => guard(value[name]));
}
