INSERT INTO `dashboard_cards` (`id`, `type`, `position`) VALUES
  ('streak', 'streak', 0),
  ('progress', 'progress', 1),
  ('totals', 'totals', 2),
  ('zoneHistory', 'zoneHistory', 3),
  ('tagSummary', 'tagSummary', 4);
