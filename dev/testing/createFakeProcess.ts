export interface FakeProcess<ServiceMap> {
    services: ServiceMap;
    kill(): void;
}

/** Wraps `services` so that `kill` cuts off their caller: calls never settle, and callbacks are dropped. */
export function createFakeProcess<ServiceMap extends object>(services: ServiceMap): FakeProcess<ServiceMap> {
    let isKilled = false;

    function guardCallback(argument: unknown): unknown {
        return typeof argument === 'function'
            ? (...callbackArguments: unknown[]) => (isKilled ? undefined : argument(...callbackArguments))
            : argument;
    }

    function guardService(service: object): object {
        return new Proxy(service, {
            get(target, name) {
                const member: unknown = Reflect.get(target, name);
                if (typeof member !== 'function') {
                    return member;
                }
                return (...callArguments: unknown[]) =>
                    isKilled
                        ? new Promise(() => undefined)
                        : member.apply(target, callArguments.map(guardCallback));
            },
        });
    }

    const guardedEntries = Object.entries(services).map(([name, service]) => [name, guardService(service)]);
    return {
        services: Object.fromEntries(guardedEntries),
        kill() {
            isKilled = true;
        },
    };
}
