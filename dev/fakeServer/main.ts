import { FAULTS, startFakeServer } from './fakeServer';

const PORT = 8001;

async function main(faultName: string | undefined): Promise<void> {
  const fault = FAULTS.find((name) => name === faultName);
  if (faultName !== undefined && fault === undefined) {
    console.error(`Unknown fault "${faultName}". Expected one of: ${FAULTS.join(', ')}.`);
    process.exit(1);
  }
  const server = await startFakeServer(PORT);
  server.setFault(fault ?? null);
  console.log(`Fake server (${fault ?? 'canned'}): open the preview with ?api=${server.url}`);
}

void main(process.argv[2]);
