// Metro picks the `.android`, `.ios` or `.web` file. TypeScript reads this one.
import type { DeviceMusic } from './ports';

export declare const deviceMusic: DeviceMusic;
