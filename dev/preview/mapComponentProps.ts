import type { ForwardRefRenderFunction } from 'react';

/** Passes the props of every `component` element through `mapProps`. `component` must come from `forwardRef`. */
export function mapComponentProps<Props>(component: unknown, mapProps: (props: Props) => object): void {
    const forwardRefComponent = component as { render: ForwardRefRenderFunction<unknown, object> };
    const { render } = forwardRefComponent;
    forwardRefComponent.render = (props, ref) => render(mapProps(props as Props), ref);
}
