const MAX_TAP_DISTANCE = 10;

/** On a phone a swipe cancels the tap under it. With a mouse, the browser would still click the swiped control. */
export function suppressClickAfterDrag(): void {
    let startX = 0;
    window.addEventListener('pointerdown', ({ clientX }) => (startX = clientX), { capture: true });
    window.addEventListener(
        'click',
        (event) => {
            // A `detail` of 0 marks a click from the keyboard or a script, which has no position.
            if (event.detail > 0 && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE) {
                event.stopPropagation();
            }
        },
        { capture: true },
    );
}
