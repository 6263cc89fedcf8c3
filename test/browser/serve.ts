import { serveBuild } from '../../dev/serveBuild';

export default async function serve() {
  process.env.BARWRIGHT_URL = await serveBuild();
}
