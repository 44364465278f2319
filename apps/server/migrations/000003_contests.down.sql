DROP VIEW certificates;
DROP TABLE final_ranks, entries, attempts, registrations, contests, failed_joins, class_members, classes;
