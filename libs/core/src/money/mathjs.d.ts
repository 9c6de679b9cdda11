declare module "mathjs/lib/browser/math.js" {
    import type { BigNumber } from "mathjs";

    const math: { BigNumber: { clone(config: { precision: number }): new (value: string | number) => BigNumber } };
    export default math;
}
