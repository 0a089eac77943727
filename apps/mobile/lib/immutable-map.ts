const BUCKET_COUNT = 100;

type Bucket<Value> = ReadonlyMap<string, Value>;

const EMPTY_BUCKETS: readonly Bucket<never>[] = Array(BUCKET_COUNT).fill(new Map());

/** Ids end in a serial number. Each run of 100 shares a bucket, as the items of a series then do. */
function getBucketIndex(id: string): number {
    return (10 * id.charCodeAt(id.length - 4) + id.charCodeAt(id.length - 3)) % BUCKET_COUNT || 0;
}

/**
 * A map by id whose versions share their unchanged buckets, so that an edit neither copies nor
 * compares every entry. Iteration order is unspecified.
 */
export class ImmutableMap<Value extends object> {
    readonly size: number;
    private readonly buckets: readonly Bucket<Value>[];

    constructor(buckets: readonly Bucket<Value>[] = EMPTY_BUCKETS) {
        this.buckets = buckets;
        this.size = buckets.reduce((size, bucket) => size + bucket.size, 0);
    }

    get(id: string): Value | undefined {
        return this.buckets[getBucketIndex(id)]?.get(id);
    }

    has(id: string): boolean {
        return this.get(id) !== undefined;
    }

    keys(): Iterable<string> {
        return this.buckets.flatMap((bucket) => Array.from(bucket.keys()));
    }

    values(): Iterable<Value> {
        return this.buckets.flatMap((bucket) => Array.from(bucket.values()));
    }

    /** Returns a version with `updates` applied, or this one if there are none. Null deletes. */
    applyUpdates(updates: Iterable<readonly [string, Value | null]>): ImmutableMap<Value> {
        const copiedBuckets = new Map<number, Map<string, Value>>();
        for (const [id, value] of updates) {
            const index = getBucketIndex(id);
            let bucket = copiedBuckets.get(index);
            if (!bucket) {
                bucket = new Map(this.buckets[index]);
                copiedBuckets.set(index, bucket);
            }
            if (value) bucket.set(id, value);
            else bucket.delete(id);
        }
        if (copiedBuckets.size === 0) return this;
        return new ImmutableMap(
            this.buckets.map((bucket, index) => copiedBuckets.get(index) ?? bucket)
        );
    }

    /** Returns the ids that were added, changed or deleted since `previous`. */
    listChangedIds(
        previous: ImmutableMap<Value>,
        isEqual: (left: Value, right: Value) => boolean
    ): string[] {
        const ids: string[] = [];
        this.buckets.forEach((bucket, index) => {
            const previousBucket = previous.buckets[index];
            if (bucket === previousBucket) return;
            bucket.forEach((value, id) => {
                const previousValue = previousBucket?.get(id);
                if (!previousValue || !isEqual(previousValue, value)) ids.push(id);
            });
            previousBucket?.forEach((_, id) => {
                if (!bucket.has(id)) ids.push(id);
            });
        });
        return ids;
    }
}
