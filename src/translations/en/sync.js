export default { lastUpdated: 'Last updated: %{time}' };
