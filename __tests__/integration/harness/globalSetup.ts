import { checkPrerequisites } from '../../../dev/stack/checkPrerequisites';
import { buildServer } from '../../../dev/stack/goServer';

export default async function prepareBackend() {
  await checkPrerequisites();
  await buildServer();
}
