import { ensureCommand } from './buildCommand.js';
import { ensureWebBuild } from './buildWeb.js';
import { ensurePackages } from './install.js';

await ensurePackages();
await ensureWebBuild();
await ensureCommand();
