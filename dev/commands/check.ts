import { run } from '../process/programs';
import { runCommand } from '../process/shutdown';
import { type CheckName, CHECKS } from './checks';

const [name, ...args] = process.argv.slice(2);

runCommand(() => run([...CHECKS[name as CheckName], ...args]));
