import { isSameOccurrence, type Occurrence } from '@/domain/schedules/schedule';
import type { Trigger } from '@/services/notifications/Notifications';

interface Delivery {
    trigger: Trigger;
    deliverAt: number;
}

/** A longer timeout overflows and fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** The system's pending triggers. It keeps the `maxCount` earliest, and silently drops the others. */
export function createFakeTriggerQueue(maxCount: number, onDeliver: (trigger: Trigger) => void) {
    let deliveries: Delivery[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;

    function setDeliveries(newDeliveries: Delivery[]): void {
        deliveries = newDeliveries.sort((left, right) => left.deliverAt - right.deliverAt).slice(0, maxCount);
        const timeoutMs = (deliveries[0]?.deliverAt ?? Infinity) - Date.now();
        clearTimeout(timer);
        timer = timeoutMs <= MAX_TIMEOUT_MS ? setTimeout(deliverNextTrigger, timeoutMs) : undefined;
    }

    function deliverNextTrigger(): void {
        const [nextDelivery, ...laterDeliveries] = deliveries;
        setDeliveries(laterDeliveries);
        if (nextDelivery) {
            onDeliver(nextDelivery.trigger);
        }
    }

    function listOtherDeliveries(occurrence: Occurrence): Delivery[] {
        return deliveries.filter(({ trigger }) => !isSameOccurrence(trigger, occurrence));
    }

    return {
        listTriggers: () => deliveries.map(({ trigger }) => trigger),
        addTrigger: (trigger: Trigger, deliverAt: number) =>
            setDeliveries([...listOtherDeliveries(trigger), { trigger, deliverAt }]),
        removeTrigger: (occurrence: Occurrence) => setDeliveries(listOtherDeliveries(occurrence)),
        moveDeliveries: (mapInstant: (deliverAt: number) => number) =>
            setDeliveries(
                deliveries.map(({ trigger, deliverAt }) => ({ trigger, deliverAt: mapInstant(deliverAt) })),
            ),
    };
}
