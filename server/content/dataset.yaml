# Increase `version` whenever the libraries, transit stops, programs or holidays change.
version: 1

# Public holidays and annual closures are generated for these years and the years between them.
first_calendar_year: 2026
last_calendar_year: 2029

# Holidays that the government declares at short notice. Example:
#   - date: 2027-10-08
#     kind: temporary
#     name: { ko: 임시공휴일, en: Temporary Public Holiday, ja: 臨時公休日, zh: 临时公休日 }
additional_holidays: []
