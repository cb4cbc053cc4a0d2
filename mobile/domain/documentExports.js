/** Whether two DocumentExport records are parts of one document. */
export function isSameDocument(left, right) {
  return left.createdAt === right.createdAt && left.documentNumber === right.documentNumber;
}
