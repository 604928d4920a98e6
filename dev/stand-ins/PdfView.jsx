export function PdfViewStandIn() {
  return null;
}
