import { writeFileSync } from 'node:fs';

import { createWorkletModule } from './bundleJobs';

writeFileSync('src/services/device/loadJobHost.generated.js', createWorkletModule());
