@font-face {
    font-family: Inter-Light;
    src: url(/fonts/300Light.ttf);
}
@font-face {
    font-family: Inter-Regular;
    src: url(/fonts/400Regular.ttf);
}
@font-face {
    font-family: Inter-Medium;
    src: url(/fonts/500Medium.ttf);
}
@font-face {
    font-family: Inter-SemiBold;
    src: url(/fonts/600SemiBold.ttf);
}

:root {
    color-scheme: light dark;
}
body {
    margin: 0;
    background: light-dark(#dcdce0, #2c2c30);
    -webkit-font-smoothing: antialiased;
}
.loading {
    margin-top: 45vh;
    font-family: Inter-Regular, sans-serif;
    text-align: center;
}
.page {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-start;
    justify-content: center;
    gap: 32px;
    padding: 24px;
}
.phone {
    position: relative;
    display: flex;
    flex: none;
    flex-direction: column;
    overflow: clip;
    isolation: isolate;
}
.phone * {
    scrollbar-width: none;
}
.phone svg {
    flex-shrink: 0;
}
.clock,
.camera-cutout,
.home-bar {
    position: absolute;
    pointer-events: none;
}
.clock {
    top: 0;
    left: 13%;
    color: #fff;
    font-family: Inter-SemiBold;
    mix-blend-mode: difference;
}
.camera-cutout {
    top: 11px;
    left: calc(50% - 56px);
    width: 112px;
    height: 32px;
    border-radius: 16px;
    background: #000;
}
.home-bar {
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: #fff;
    mix-blend-mode: difference;
}
.panel {
    width: 330px;
    max-height: 844px;
    overflow-y: auto;
    font:
        13px Inter-Regular,
        sans-serif;
}
.panel h1 {
    margin: 0;
    font:
        17px Inter-SemiBold,
        sans-serif;
}
.panel > p {
    margin: 4px 0 12px;
    color: light-dark(#55555a, #b4b4b9);
    line-height: 18px;
}
.panel fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    min-width: 0;
    margin: 0 0 10px;
    padding: 12px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#f4f4f6, #1c1c1e);
}
.panel legend {
    float: left;
    width: 100%;
    padding: 0;
    font-family: Inter-SemiBold;
}
.panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    width: 100%;
}
.panel button,
.panel input,
.panel select {
    box-sizing: border-box;
    padding: 6px 10px;
    border: 0;
    border-radius: 8px;
    background: light-dark(#e4e4e8, #373739);
    color: inherit;
    font: inherit;
    accent-color: light-dark(#a85700, #ffb224);
}
.panel button {
    font-family: Inter-Medium;
    cursor: pointer;
}
.panel button:hover {
    background: light-dark(#d6d6db, #48484b);
}
.panel input:not([type='checkbox']),
.panel select {
    flex: none;
    width: 144px;
}

/* A covered screen keeps its layout, as on a phone. Otherwise its lists would lose their scroll position. */
.phone [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}

/* In a phone-sized window the app fills the screen, and the panel is below it. */
@media (max-width: 480px) {
    .page {
        padding: 0;
    }
    .phone {
        border-radius: 0 !important;
    }
    .panel {
        width: calc(100% - 32px);
        max-height: none;
    }
}
