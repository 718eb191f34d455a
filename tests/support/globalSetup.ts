export default async function setUpTestRun() {}
