import type { CallableRequest, CallableResponse } from '@soleira/domain';

import { readExportPage } from './dataExportPages';
import type { CallerContext } from '../runtime/context';

export function continueDataExport(
  context: CallerContext,
  { section, lastDocumentId }: CallableRequest<'continueDataExport'>
): Promise<CallableResponse<'continueDataExport'>> {
  return readExportPage(context, section, lastDocumentId);
}
