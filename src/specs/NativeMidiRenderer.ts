import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type RenderProgress = { renderId: string; fraction: number };

/** Every path is absolute. The reports are the JSON that cpp/midi/src/Reports.h describes. */
export interface Spec extends TurboModule {
    inspectMidiFile(path: string): Promise<string>;
    inspectSoundBank(path: string): Promise<string>;
    /** Rejects if the render fails or is cancelled. */
    renderMidiFile(renderId: string, midiPath: string, bankPath: string, outputPath: string): Promise<void>;
    cancelRender(renderId: string): void;
    readonly onRenderProgress: CodegenTypes.EventEmitter<RenderProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeMidiRenderer');
