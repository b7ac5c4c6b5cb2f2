import type { PropsWithChildren } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { getPreviewOption } from './previewOptions';

const PHONES = {
    '320x568': { width: 320, height: 568, top: 20, bottom: 0 },
    '390x844': { width: 390, height: 844, top: 54, bottom: 34 },
    '430x932': { width: 430, height: 932, top: 59, bottom: 34 },
};

const { width, height, top, bottom } = PHONES[getPreviewOption('size')];
const FRAME = { x: 0, y: 0, width, height };
const INSETS = { top, bottom, left: 0, right: 0 };

/** Gives `children` the size and safe areas of a phone, and draws the system's bars over them. */
export function PhoneFrame({ children }: PropsWithChildren) {
    const hasHomeBar = bottom > 0;
    return (
        <div
            className="phone"
            data-testid="phone"
            style={{ width, height, borderRadius: hasHomeBar ? 44 : 4 }}
        >
            <SafeAreaFrameContext value={FRAME}>
                <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
            </SafeAreaFrameContext>
            <div
                className="clock"
                aria-hidden
                style={{ lineHeight: `${top}px`, fontSize: hasHomeBar ? 16 : 12 }}
            >
                9:41
            </div>
            {hasHomeBar && <div className="camera-cutout" />}
            {hasHomeBar && <div className="home-bar" />}
        </div>
    );
}
