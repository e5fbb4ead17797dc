export default { lastUpdated: 'Cập nhật lần cuối: %{time}' };
