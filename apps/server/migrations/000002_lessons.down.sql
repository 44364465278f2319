DROP TABLE child_cards, lamp_dates, home_tasks, lesson_progress, content_documents;
