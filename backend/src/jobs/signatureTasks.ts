import type { Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { buildSignatureMail, type SignatureTaskName } from '../services/signatures/signatureMail';
import { createDocumentMailTask } from './mailTasks';

export function createSignatureTasks(dependencies: Dependencies): Record<SignatureTaskName, Task> {
  const createTask = (taskName: SignatureTaskName): Task =>
    createDocumentMailTask(dependencies, (delivery) => buildSignatureMail(dependencies, taskName, delivery));
  return { sendSignatureRequest: createTask('sendSignatureRequest'), sendSignedCopy: createTask('sendSignedCopy') };
}
